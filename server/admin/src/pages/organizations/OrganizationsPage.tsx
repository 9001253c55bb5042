import {Avatar, Button, Card, Group, Stack, Title} from '@mantine/core';
import {IconChevronRight, IconLock} from '@tabler/icons-react';
import {Link, Navigate} from 'react-router';
import {ROLES} from '../../auth/roles.ts';
import {usePasswordDialog} from '../../auth/usePasswordDialog.tsx';
import {useSignOut} from '../../auth/useSignOut.ts';
import {EmptyState} from '../../components/EmptyState.tsx';
import {Logo} from '../../components/Logo.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {CenteredLayout} from '../../layout/CenteredLayout.tsx';
import {PendingPage} from '../../layout/OrganizationLayout.tsx';
import {getOrganizationPath} from '../../layout/scope.ts';
import {useConsoleMemberships} from '../../layout/useConsoleMemberships.ts';

export function OrganizationsPage() {
  const memberships = useConsoleMemberships();
  const signOut = useSignOut();
  const password = usePasswordDialog();
  if (!memberships.data) {
    return <PendingPage query={memberships} />;
  }

  const signOutButton = (
    <Button variant="default" onClick={signOut}>
      Sign out
    </Button>
  );
  const [firstMembership, secondMembership] = memberships.data;
  if (!firstMembership) {
    return (
      <CenteredLayout>
        <EmptyState
          icon={IconLock}
          title="No console access"
          message="The console is for Operations and Full Admins. To sell or check in, use the Foyer app."
          action={
            <Group gap="sm">
              <Button variant="default" onClick={password.open}>
                {password.label}
              </Button>
              {signOutButton}
            </Group>
          }
        />
        {password.dialog}
      </CenteredLayout>
    );
  }
  if (!secondMembership) {
    return (
      <Navigate
        to={getOrganizationPath(firstMembership.organizationId)}
        replace
      />
    );
  }

  return (
    <CenteredLayout>
      <Logo size={56} />
      <Title order={1}>Choose organization</Title>
      <Stack gap="sm">
        {memberships.data.map(({organizationId, organizationName, role}) => (
          <Card
            key={organizationId}
            component={Link}
            to={getOrganizationPath(organizationId)}
            padding="md">
            <Group wrap="nowrap">
              <Avatar
                name={organizationName}
                color="accent"
                radius="md"
                size={44}
              />
              <PrimaryCell
                title={organizationName}
                caption={ROLES[role].label}
              />
              <IconChevronRight
                size={18}
                style={{marginLeft: 'auto', flexShrink: 0}}
              />
            </Group>
          </Card>
        ))}
      </Stack>
      {signOutButton}
    </CenteredLayout>
  );
}
