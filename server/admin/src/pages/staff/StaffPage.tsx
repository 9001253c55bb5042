import {Avatar, Badge, Group, Menu} from '@mantine/core';
import {IconMail, IconPencil, IconUserMinus} from '@tabler/icons-react';
import {api, type Schemas} from '../../api/client.ts';
import {ROLES} from '../../auth/roles.ts';
import {AddButton} from '../../components/AddButton.tsx';
import {DataTable, type Column} from '../../components/DataTable.tsx';
import {Page} from '../../components/Page.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {RowMenu} from '../../components/RowMenu.tsx';
import {useEditor} from '../../hooks/useEditor.ts';
import {useOrganization} from '../../layout/scope.ts';
import {confirmAction} from '../../utils/confirmAction.tsx';
import {notifyOutcome} from '../../utils/notify.tsx';
import {StaffDialog} from './StaffDialog.tsx';

type StaffMember = Schemas['StaffMember'];

export default function StaffPage() {
  const {organizationId, organizationName} = useOrganization();
  const currentUser = api.useQuery('get', '/auth/user').data;
  const staff = api.useQuery(
    'get',
    '/organizations/{organizationId}/settings/staff',
    {params: {path: {organizationId}}},
  );
  const resendInvitation = api.useMutation(
    'post',
    '/organizations/{organizationId}/settings/staff/{userId}/invitations',
  );
  const removeMember = api.useMutation(
    'delete',
    '/organizations/{organizationId}/settings/staff/{userId}',
  );
  const editor = useEditor<StaffMember>();

  function renderMember({userId, email}: StaffMember) {
    return (
      <Group gap="sm" wrap="nowrap">
        <Avatar name={email} color="accent" size={36} />
        <PrimaryCell title={email} />
        {userId === currentUser?.id && <Badge>You</Badge>}
      </Group>
    );
  }

  function renderActions(member: StaffMember) {
    const {userId, email} = member;
    const params = {path: {organizationId, userId}};
    const confirmRemoval = () =>
      confirmAction({
        title: `Remove ${email}?`,
        message: `They lose access to ${organizationName} at once, on every device. Their sales and check-ins stay on record.`,
        confirmLabel: 'Remove',
        onConfirm: () =>
          notifyOutcome(removeMember.mutateAsync({params}), `${email} removed`),
      });
    return (
      <RowMenu name={email}>
        <Menu.Item
          leftSection={<IconPencil size={16} />}
          onClick={() => editor.openItem(member)}>
          Change role
        </Menu.Item>
        <Menu.Item
          leftSection={<IconMail size={16} />}
          onClick={() =>
            notifyOutcome(
              resendInvitation.mutateAsync({params}),
              'Invitation sent',
            )
          }>
          Resend invitation
        </Menu.Item>
        <Menu.Item
          c="danger"
          leftSection={<IconUserMinus size={16} />}
          onClick={confirmRemoval}>
          Remove
        </Menu.Item>
      </RowMenu>
    );
  }

  const columns: Column<StaffMember>[] = [
    {header: 'Person', render: renderMember},
    {
      header: 'Role',
      render: ({role}) => (
        <PrimaryCell
          title={ROLES[role].label}
          caption={ROLES[role].description}
        />
      ),
    },
    {header: 'Actions', isActions: true, render: renderActions},
  ];

  return (
    <Page
      title="Staff"
      description="A role applies to all of the organization’s events. Changes take effect at once."
      actions={<AddButton label="Invite staff" onClick={editor.openNew} />}>
      <QueryState query={staff}>
        {({items}) => (
          <DataTable
            label="Staff"
            columns={columns}
            rows={items}
            getRowKey={({userId}) => userId}
            onRowClick={editor.openItem}
            empty={null}
          />
        )}
      </QueryState>
      {editor.isOpen && (
        <StaffDialog member={editor.item} onClose={editor.close} />
      )}
    </Page>
  );
}
