import {
  Button,
  Card,
  Divider,
  Group,
  Select,
  Text,
  ThemeIcon,
} from '@mantine/core';
import {useLocalStorage} from '@mantine/hooks';
import {
  IconCreditCard,
  IconDownload,
  IconHistory,
  IconReceipt,
  IconReceiptRefund,
  IconTicket,
  type Icon,
} from '@tabler/icons-react';
import {Fragment} from 'react';
import {api, type Schemas} from '../../api/client.ts';
import {Page} from '../../components/Page.tsx';
import {PeriodSelect, type Period} from '../../components/PeriodSelect.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {useUrlFilters} from '../../hooks/useUrlFilters.ts';
import {useEvent} from '../../layout/scope.ts';
import {formatTimezone} from '../../utils/format.ts';
import {notifyError, notifySuccess} from '../../utils/notify.tsx';

interface Dataset {
  dataset: Schemas['ExportDataset'];
  label: string;
  description: string;
  icon: Icon;
}

const DATASETS: Dataset[] = [
  {
    dataset: 'orders',
    label: 'Orders',
    description:
      'Each paid order with its discount, fees, tax, refunds and net.',
    icon: IconReceipt,
  },
  {
    dataset: 'tickets',
    label: 'Tickets',
    description: 'Each ticket with its holder, price and check-in time.',
    icon: IconTicket,
  },
  {
    dataset: 'payments',
    label: 'Payments',
    description: 'Each payment attempt with its processor’s reference.',
    icon: IconCreditCard,
  },
  {
    dataset: 'refunds',
    label: 'Refunds',
    description: 'Refunds and exchange credits, with reasons and approvers.',
    icon: IconReceiptRefund,
  },
  {
    dataset: 'audit_entries',
    label: 'Audit log',
    description: 'Who did what and when, across the whole organization.',
    icon: IconHistory,
  },
];

const DELIMITER_OPTIONS = [
  {value: 'comma', label: 'Commas, amounts as 12.50'},
  {value: 'semicolon', label: 'Semicolons, amounts as 12,50'},
] as const;

/** The browser's download manager streams the file to disk. */
function startDownload(url: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = '';
  link.click();
}

function DatasetRow({
  dataset,
  label,
  description,
  icon: DatasetIcon,
  options,
}: Dataset & {options: Omit<Schemas['ExportRequest'], 'dataset'>}) {
  const event = useEvent();
  const createLink = api.useMutation('post', '/events/{eventId}/exports', {
    meta: {isReadOnly: true},
    onError: notifyError,
    onSuccess({url}) {
      startDownload(url);
      notifySuccess('The download has started.');
    },
  });

  return (
    <Group px="lg" py="md" justify="space-between">
      <Group wrap="nowrap" flex="1 1 260px">
        <ThemeIcon variant="light" size={44} bd={0}>
          <DatasetIcon size={22} />
        </ThemeIcon>
        <PrimaryCell title={label} caption={description} />
      </Group>
      <Button
        variant="default"
        aria-label={`Download ${label}`}
        leftSection={<IconDownload size={18} />}
        loading={createLink.isPending}
        onClick={() =>
          createLink.mutate({
            params: {path: {eventId: event.id}},
            body: {...options, dataset},
          })
        }>
        Download
      </Button>
    </Group>
  );
}

export default function ExportPage() {
  const event = useEvent();
  const {filters: period, updateFilters} = useUrlFilters<Period>();
  const [delimiter, setDelimiter] = useLocalStorage<Schemas['ExportDelimiter']>(
    {
      key: 'foyer.exportDelimiter',
      defaultValue: 'comma',
    },
  );
  const options = {from: period.from, to: period.to, delimiter};

  return (
    <Page
      title="Export"
      description={`CSV files for Excel or your accounting software. Times are in ${formatTimezone(event.timezone)}.`}>
      <Group gap="sm" justify="space-between">
        <PeriodSelect
          period={period}
          timezone={event.timezone}
          onChange={updateFilters}
        />
        <Select
          aria-label="Format"
          w={270}
          data={DELIMITER_OPTIONS}
          value={delimiter}
          onChange={value => value && setDelimiter(value)}
        />
      </Group>
      <Card padding={0}>
        {DATASETS.map((dataset, index) => (
          <Fragment key={dataset.dataset}>
            {index > 0 && <Divider color="var(--foyer-border)" />}
            <DatasetRow {...dataset} options={options} />
          </Fragment>
        ))}
      </Card>
      <Text size="xs" c="dimmed">
        If Excel shows everything in one column, choose semicolons. Files never
        contain ticket barcodes or voucher codes.
      </Text>
    </Page>
  );
}
