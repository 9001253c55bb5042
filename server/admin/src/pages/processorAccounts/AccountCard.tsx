import {
  Box,
  Button,
  Card,
  Group,
  Skeleton,
  Stack,
  Text,
  ThemeIcon,
  Title,
} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {
  IconBrandPaypal,
  IconBrandStripe,
  IconSquareDot,
} from '@tabler/icons-react';
import {useState} from 'react';
import {api, type Schemas} from '../../api/client.ts';
import {ErrorAlert} from '../../components/ErrorAlert.tsx';
import {ItemMenu} from '../../components/ItemMenu.tsx';
import {useOrganization} from '../../layout/scope.ts';
import {formatCount} from '../../utils/format.ts';
import {notifySuccess} from '../../utils/notify.tsx';
import {ConnectionBadges, ConnectionDetails} from './ConnectionDetails.tsx';
import {DeviceCodeDialog, PairReaderDialog} from './PairReaderDialog.tsx';
import {PROCESSOR_LABELS} from './processors.ts';

const PROCESSOR_ICONS = {
  stripe: IconBrandStripe,
  square: IconSquareDot,
  paypal: IconBrandPaypal,
};

export function AccountCard({
  account,
  onEdit,
}: {
  account: Schemas['ProcessorAccount'];
  onEdit: () => void;
}) {
  const {organizationId, events} = useOrganization();
  const params = {path: {organizationId, accountId: account.id}};
  const connection = api.useQuery(
    'get',
    '/organizations/{organizationId}/settings/processor-accounts/{accountId}/connection',
    {params},
  );
  const deleteAccount = api.useMutation(
    'delete',
    '/organizations/{organizationId}/settings/processor-accounts/{accountId}',
  );
  const [isPairing, pairingDialog] = useDisclosure();
  const [deviceCode, setDeviceCode] = useState<string | null>(null);
  const eventCount = events.filter(
    event => event.processorAccountId === account.id,
  ).length;
  const ProcessorIcon = PROCESSOR_ICONS[account.psp];

  async function testConnection() {
    const {data, isSuccess} = await connection.refetch();
    if (isSuccess && data.status === 'connected') {
      notifySuccess(
        `${PROCESSOR_LABELS[account.psp]} accepted the credentials`,
      );
    }
  }

  return (
    <Card component="section" aria-label={account.name}>
      <Stack>
        <Group justify="space-between">
          <Group wrap="nowrap" gap="sm" flex="1 1 280px">
            <ThemeIcon variant="light" size={44} bd={0}>
              <ProcessorIcon size={24} />
            </ThemeIcon>
            <Box miw={0}>
              <Group gap={8}>
                <Title order={2}>{account.name}</Title>
                {connection.isSuccess && (
                  <ConnectionBadges connection={connection.data} />
                )}
              </Group>
              <Text size="sm" c="dimmed">
                {PROCESSOR_LABELS[account.psp]} ·{' '}
                {formatCount(eventCount, 'event')}
              </Text>
            </Box>
          </Group>
          <Group gap="xs">
            <Button
              variant="default"
              loading={connection.isFetching}
              onClick={testConnection}>
              Test connection
            </Button>
            <Button variant="default" onClick={pairingDialog.open}>
              Pair reader
            </Button>
            <ItemMenu
              name={account.name}
              onEdit={onEdit}
              onDelete={
                eventCount > 0
                  ? undefined
                  : () => deleteAccount.mutateAsync({params})
              }
            />
          </Group>
        </Group>
        {connection.isPending && <Skeleton height={52} />}
        {connection.isSuccess && (
          <ConnectionDetails connection={connection.data} />
        )}
        <ErrorAlert error={connection.error} />
      </Stack>
      {isPairing && (
        <PairReaderDialog
          account={account}
          onDeviceCode={setDeviceCode}
          onClose={pairingDialog.close}
        />
      )}
      {deviceCode && (
        <DeviceCodeDialog
          deviceCode={deviceCode}
          onClose={() => {
            setDeviceCode(null);
            connection.refetch();
          }}
        />
      )}
    </Card>
  );
}
