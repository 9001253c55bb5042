import {Alert, Button, Card, Group, SimpleGrid, Text} from '@mantine/core';
import {IconAlertTriangle} from '@tabler/icons-react';
import {api, type Schemas} from '../../api/client.ts';
import {ErrorAlert} from '../../components/ErrorAlert.tsx';
import {Money} from '../../components/Money.tsx';
import {StatTile} from '../../components/StatTile.tsx';
import {formatCount, formatNumber} from '../../utils/format.ts';
import {PreviewRows} from './PreviewRows.tsx';
import {UnmatchedTicketTypes} from './UnmatchedTicketTypes.tsx';

type Summary = Schemas['ImportSummary'];

function SummaryTiles(summary: Summary) {
  return (
    <SimpleGrid cols={{base: 2, lg: 4}}>
      <StatTile
        label="New tickets"
        value={formatNumber(summary.ticketCount)}
        caption={`In ${formatCount(summary.orderCount, 'order')}`}
      />
      <StatTile
        label="Paid online"
        value={<Money cents={summary.totalCents} />}
        caption="No fees or tax are added"
      />
      <StatTile
        label="Already imported"
        value={formatNumber(summary.alreadyImportedCount)}
        caption="Left unchanged"
      />
      <StatTile
        label="Rows with errors"
        value={formatNumber(summary.errorCount)}
        caption={
          summary.errorCount > 0 ? 'Listed below' : 'Every row was checked'
        }
        tone={summary.errorCount > 0 ? 'danger' : 'success'}
      />
    </SimpleGrid>
  );
}

function describeNextStep(summary: Summary, hasShortfall: boolean): string {
  if (summary.errorCount > 0) {
    return 'Nothing is imported while a row has an error. Correct the file and upload it again, or change the columns.';
  }
  if (hasShortfall) {
    return 'Raise the stock under Ticket types, then return to this file.';
  }
  return summary.ticketCount > 0
    ? 'The tickets count against stock and can be scanned at once. An import can’t be undone.'
    : 'Every ticket in this file is already imported, so there is nothing to add.';
}

interface PreviewStepProps {
  state: Schemas['Import'];
  summary: Summary;
  onChangeColumns: () => void;
}

export function PreviewStep({
  state,
  summary,
  onChangeColumns,
}: PreviewStepProps) {
  const commit = api.useMutation('post', '/imports/{importId}/commit');
  const shortfalls = state.ticketTypes.filter(
    ({quantity, remainingCount}) => quantity > (remainingCount ?? Infinity),
  );
  const isReady =
    summary.errorCount === 0 &&
    shortfalls.length === 0 &&
    summary.ticketCount > 0;

  return (
    <>
      <SummaryTiles {...summary} />
      {shortfalls.length > 0 && (
        <Alert
          color="danger"
          title="Not enough stock"
          icon={<IconAlertTriangle size={18} />}>
          {shortfalls.map(({id, name, quantity, remainingCount}) => (
            <div key={id}>
              {name}: the file has {formatCount(quantity, 'new ticket')}, and
              the stock has {formatNumber(remainingCount ?? 0)} left.
            </div>
          ))}
        </Alert>
      )}
      {summary.unmatchedNames.length > 0 && <UnmatchedTicketTypes {...state} />}
      <ErrorAlert error={commit.error} />
      <Card>
        <Group justify="space-between">
          <Text size="sm" c="dimmed" flex="1 1 300px">
            {describeNextStep(summary, shortfalls.length > 0)}
          </Text>
          <Group gap="sm">
            <Button variant="default" onClick={onChangeColumns}>
              Change columns
            </Button>
            <Button
              disabled={!isReady}
              loading={commit.isPending}
              onClick={() =>
                commit.mutate({params: {path: {importId: state.id}}})
              }>
              Import {isReady && formatCount(summary.ticketCount, 'ticket')}
            </Button>
          </Group>
        </Group>
      </Card>
      <PreviewRows importId={state.id} hasErrors={summary.errorCount > 0} />
    </>
  );
}
