import {
  Alert,
  Badge,
  Group,
  Paper,
  SimpleGrid,
  Text,
  ThemeIcon,
} from '@mantine/core';
import {IconAlertTriangle, IconDeviceMobile} from '@tabler/icons-react';
import type {Schemas} from '../../api/client.ts';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';

type Connection = Schemas['ProcessorConnection'];

const CONNECTION_BADGES = {
  connected: <Badge color="success">Connected</Badge>,
  rejected: <Badge color="danger">Credentials rejected</Badge>,
  failed: <Badge color="danger">Connection failed</Badge>,
};

const FAILURE_MESSAGES = {
  rejected:
    'The processor rejected these credentials, so cards can’t be charged. Edit the account to replace them.',
  failed:
    'The processor didn’t list its readers. Test again in a moment; if it still fails, check the location ID.',
};

const READER_BADGES = {
  online: <Badge color="success">Online</Badge>,
  offline: <Badge color="neutral">Offline</Badge>,
  unknown: <Badge color="neutral">Paired</Badge>,
};

export function ConnectionBadges({connection}: {connection: Connection}) {
  return (
    <>
      {CONNECTION_BADGES[connection.status]}
      {connection.isSandbox && <Badge color="warning">Test mode</Badge>}
    </>
  );
}

export function ConnectionDetails({
  connection: {status, readers},
}: {
  connection: Connection;
}) {
  if (status !== 'connected') {
    return (
      <Alert color="danger" icon={<IconAlertTriangle size={18} />} p="sm">
        {FAILURE_MESSAGES[status]}
      </Alert>
    );
  }
  if (readers.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        No readers yet. Until you pair one, staff can only type card numbers.
      </Text>
    );
  }
  return (
    <SimpleGrid
      component="ul"
      aria-label="Readers"
      cols={{base: 1, sm: 2, lg: 3}}
      spacing="xs"
      p={0}
      m={0}>
      {readers.map(({id, label, status: readerStatus}) => (
        <Paper
          key={id}
          component="li"
          display="block"
          bg="var(--foyer-surface-raised)"
          p="xs"
          pr="sm">
          <Group wrap="nowrap" gap="xs" justify="space-between">
            <Group wrap="nowrap" gap="xs">
              <ThemeIcon
                variant="light"
                color="neutral"
                bd={0}
                size={32}
                radius="sm">
                <IconDeviceMobile size={18} />
              </ThemeIcon>
              <PrimaryCell title={label} />
            </Group>
            {READER_BADGES[readerStatus]}
          </Group>
        </Paper>
      ))}
    </SimpleGrid>
  );
}
