import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {
  useRequestSignInCodeMutation,
  useSignInMutation,
} from '../../features/session/sessionApi';
import {signedIn} from '../../features/session/sessionSlice';
import {
  signInFormSchema,
  type SignInForm,
} from '../../features/session/signInForm';
import {useAppDispatch} from '../../redux/hooks';

export function useSignInForm() {
  const dispatch = useAppDispatch();
  const [requestCode, codeRequest] = useRequestSignInCodeMutation();
  const [signIn, signInRequest] = useSignInMutation();
  const [sentCode, setSentCode] = useState<{email: string; sentAtMs: number}>();

  const form = useForm<SignInForm>({
    resolver: zodResolver(signInFormSchema),
    defaultValues: {method: 'code', email: '', signInCode: ''},
  });
  const [method, typedEmail] = useWatch({
    control: form.control,
    name: ['method', 'email'],
  });
  const email = typedEmail.trim().toLowerCase();

  function clearRequestErrors() {
    codeRequest.reset();
    signInRequest.reset();
  }

  function changeMethod(nextMethod: SignInForm['method']) {
    clearRequestErrors();
    form.reset(
      nextMethod === 'code'
        ? {method: nextMethod, email: typedEmail, signInCode: ''}
        : {method: nextMethod, email: typedEmail, password: ''},
    );
  }

  async function sendCode() {
    if (codeRequest.isLoading || !(await form.trigger('email'))) {
      return;
    }
    clearRequestErrors();
    const {error} = await requestCode({body: {email}});
    if (!error) {
      form.resetField('signInCode');
      setSentCode({email, sentAtMs: Date.now()});
    }
  }

  const submitCredentials = form.handleSubmit(async values => {
    if (signInRequest.isLoading) {
      return;
    }
    clearRequestErrors();
    const secret =
      values.method === 'code'
        ? {signInCode: values.signInCode}
        : {password: values.password};
    const {data} = await signIn({signInRequest: {email, ...secret}});
    if (data) {
      dispatch(signedIn(data.token));
    }
  });

  return {
    form,
    method,
    changeMethod,
    /** Undefined until a code has been sent to the address in the field. */
    sentCode: sentCode?.email === email ? sentCode : undefined,
    sendCode,
    submitCredentials: () => submitCredentials(),
    isLoading: codeRequest.isLoading || signInRequest.isLoading,
    error: codeRequest.error ?? signInRequest.error,
  };
}
