import {Radio, Stack, TextInput} from '@mantine/core';
import {useForm} from '@mantine/form';
import {api, type Schemas} from '../../api/client.ts';
import {ROLES} from '../../auth/roles.ts';
import {ChoiceCard} from '../../components/ChoiceCard.tsx';
import {FormModal} from '../../components/FormModal.tsx';
import {useOrganization} from '../../layout/scope.ts';
import {notifySuccess} from '../../utils/notify.tsx';
import {validateEmail} from '../../utils/validators.ts';

/** Invites someone, or changes the role of `member`. */
export function StaffDialog({
  member,
  onClose,
}: {
  member?: Schemas['StaffMember'];
  onClose: () => void;
}) {
  const {organizationId} = useOrganization();
  const invite = api.useMutation(
    'post',
    '/organizations/{organizationId}/settings/staff',
  );
  const changeRole = api.useMutation(
    'put',
    '/organizations/{organizationId}/settings/staff/{userId}',
  );
  const form = useForm<Schemas['Invitation']>({
    initialValues: {
      email: member?.email ?? '',
      role: member?.role ?? 'box_office',
    },
    validate: {email: validateEmail},
  });

  async function saveMember({email, role}: Schemas['Invitation']) {
    if (member) {
      await changeRole.mutateAsync({
        params: {path: {organizationId, userId: member.userId}},
        body: {role},
      });
      notifySuccess('Role changed');
    } else {
      await invite.mutateAsync({
        params: {path: {organizationId}},
        body: {email, role},
      });
      notifySuccess('Invitation sent');
    }
  }

  return (
    <FormModal
      title={member ? 'Change role' : 'Invite staff'}
      submitLabel={member ? 'Save' : 'Send invitation'}
      form={form}
      onSave={saveMember}
      onClose={onClose}>
      <TextInput
        label="E-mail"
        type="email"
        autoComplete="off"
        readOnly={Boolean(member)}
        data-autofocus
        {...form.getInputProps('email')}
      />
      <Radio.Group label="Role" {...form.getInputProps('role')}>
        <Stack gap={8} mb={4}>
          {Object.entries(ROLES).map(([role, text]) => (
            <ChoiceCard key={role} value={role} {...text} />
          ))}
        </Stack>
      </Radio.Group>
    </FormModal>
  );
}
