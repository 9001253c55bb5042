import {
  Alert,
  Anchor,
  Button,
  PasswordInput,
  SegmentedControl,
  Stack,
  Text,
  TextInput,
  Title,
} from '@mantine/core';
import {useForm} from '@mantine/form';
import {useDocumentTitle} from '@mantine/hooks';
import {IconLock, IconMail} from '@tabler/icons-react';
import {useState} from 'react';
import {api} from '../../api/client.ts';
import {setAuthSession} from '../../auth/authSession.ts';
import {ErrorAlert} from '../../components/ErrorAlert.tsx';
import {Logo} from '../../components/Logo.tsx';
import {useFormSubmit} from '../../hooks/useFormSubmit.ts';
import {CenteredLayout} from '../../layout/CenteredLayout.tsx';
import {notifyError, notifySuccess} from '../../utils/notify.tsx';
import {validateEmail} from '../../utils/validators.ts';

type Method = 'password' | 'code';

export function SignInPage({
  isSessionExpired = false,
}: {
  isSessionExpired?: boolean;
}) {
  useDocumentTitle('Sign in · Foyer');
  const [method, setMethod] = useState<Method>('password');
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const signIn = api.useMutation('post', '/auth/sign-in');
  const requestCode = api.useMutation('post', '/auth/sign-in-codes');

  const form = useForm({
    initialValues: {email: '', password: '', signInCode: ''},
    validate: {
      email: validateEmail,
      password: password =>
        method === 'password' && !password ? 'Enter your password.' : null,
      signInCode: (code, {email}) =>
        method === 'code' && codeRecipient === email && !code.trim()
          ? 'Enter the code from the e-mail.'
          : null,
    },
  });
  const isCodeSent = codeRecipient === form.values.email;
  const needsCode = method === 'code' && !isCodeSent;

  const {handleSubmit, error} = useFormSubmit(
    form,
    async ({email, password, signInCode}) => {
      if (needsCode) {
        await requestCode.mutateAsync({body: {email}});
        setCodeRecipient(email);
        return;
      }
      const body = method === 'code' ? {email, signInCode} : {email, password};
      const {token} = await signIn.mutateAsync({body});
      setAuthSession({email: email.trim().toLowerCase(), token});
    },
  );

  function resendCode() {
    requestCode.mutate(
      {body: {email: form.values.email}},
      {onSuccess: () => notifySuccess('Code sent'), onError: notifyError},
    );
  }

  return (
    <CenteredLayout>
      <Logo size={56} />
      <div>
        <Title order={1}>Foyer</Title>
        <Text c="dimmed">Set up events and follow their sales.</Text>
      </div>
      {isSessionExpired && (
        <Alert color="accent" icon={<IconLock size={18} />} p="sm">
          Your session has ended. Sign in with the same account to continue
          where you left off.
        </Alert>
      )}
      <SegmentedControl<Method>
        aria-label="Sign-in method"
        value={method}
        onChange={setMethod}
        data={[
          {value: 'password', label: 'Password'},
          {value: 'code', label: 'E-mail code'},
        ]}
      />
      <form onSubmit={handleSubmit} noValidate>
        <Stack>
          <TextInput
            label="E-mail"
            type="email"
            autoComplete="username"
            autoFocus
            leftSection={<IconMail size={18} />}
            {...form.getInputProps('email')}
          />
          {method === 'password' && (
            <PasswordInput
              label="Password"
              autoComplete="current-password"
              {...form.getInputProps('password')}
            />
          )}
          {method === 'code' && isCodeSent && (
            <TextInput
              label="6-digit code"
              description="If this address has an account, a code is on its way. It lasts 10 minutes."
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
              {...form.getInputProps('signInCode')}
            />
          )}
          <ErrorAlert error={error} />
          <Button type="submit" size="md" loading={form.submitting} mt={4}>
            {needsCode ? 'Send code' : 'Sign in'}
          </Button>
          {method === 'code' && isCodeSent && (
            <Anchor
              component="button"
              type="button"
              size="sm"
              onClick={resendCode}>
              Send a new code
            </Anchor>
          )}
          {method === 'password' && (
            <Anchor
              component="button"
              type="button"
              size="sm"
              onClick={() => setMethod('code')}>
              No password, or forgot it? Use a code
            </Anchor>
          )}
        </Stack>
      </form>
    </CenteredLayout>
  );
}
