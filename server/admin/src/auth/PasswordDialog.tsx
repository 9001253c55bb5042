import {Anchor, PasswordInput, Text, TextInput} from '@mantine/core';
import {hasLength, matchesField, useForm} from '@mantine/form';
import {api} from '../api/client.ts';
import {FormModal} from '../components/FormModal.tsx';
import {notifyError, notifySuccess} from '../utils/notify.tsx';

interface PasswordDialogProps {
  email: string;
  hasPassword: boolean;
  onClose: () => void;
}

export function PasswordDialog({
  email,
  hasPassword,
  onClose,
}: PasswordDialogProps) {
  const changePassword = api.useMutation('put', '/auth/password');
  const requestCode = api.useMutation('post', '/auth/sign-in-codes', {
    meta: {isReadOnly: true},
    onError: notifyError,
  });
  const usesCode = requestCode.isSuccess;
  const usesPassword = hasPassword && !usesCode;

  const form = useForm({
    initialValues: {
      currentPassword: '',
      signInCode: '',
      newPassword: '',
      confirmation: '',
    },
    validate: {
      currentPassword: password =>
        usesPassword && !password ? 'Enter your current password.' : null,
      signInCode: code =>
        usesCode && !code.trim() ? 'Enter the code from the e-mail.' : null,
      newPassword: hasLength({min: 12, max: 200}, 'Use 12 to 200 characters.'),
      confirmation: matchesField('newPassword', 'The two passwords differ.'),
    },
  });

  async function savePassword({
    currentPassword,
    signInCode,
    newPassword,
  }: typeof form.values) {
    await changePassword.mutateAsync({
      body: {
        newPassword,
        ...(usesPassword && {currentPassword}),
        ...(usesCode && {signInCode}),
      },
    });
    notifySuccess('Password saved');
  }

  return (
    <FormModal
      title={hasPassword ? 'Change password' : 'Set a password'}
      submitLabel="Save password"
      size={440}
      form={form}
      onSave={savePassword}
      onClose={onClose}>
      {usesPassword && (
        <div>
          <PasswordInput
            label="Current password"
            autoComplete="current-password"
            data-autofocus
            {...form.getInputProps('currentPassword')}
          />
          <Anchor
            component="button"
            type="button"
            size="xs"
            onClick={() => requestCode.mutate({body: {email}})}>
            Forgot it? E-mail me a code
          </Anchor>
        </div>
      )}
      {usesCode && (
        <TextInput
          label="6-digit code"
          description={`Sent to ${email}.`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          {...form.getInputProps('signInCode')}
        />
      )}
      <PasswordInput
        label="New password"
        description="At least 12 characters."
        autoComplete="new-password"
        data-autofocus
        {...form.getInputProps('newPassword')}
      />
      <PasswordInput
        label="Repeat new password"
        autoComplete="new-password"
        {...form.getInputProps('confirmation')}
      />
      <Text size="xs" c="dimmed">
        Saving signs you out on every other device, including the app.
      </Text>
    </FormModal>
  );
}
