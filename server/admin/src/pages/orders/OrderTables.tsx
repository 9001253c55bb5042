import type {Schemas} from '../../api/client.ts';
import {DataTable, type Column} from '../../components/DataTable.tsx';
import {Money} from '../../components/Money.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {Section} from '../../components/Section.tsx';
import {StatusBadge} from '../../components/StatusBadge.tsx';
import {formatDateTime} from '../../utils/format.ts';
import {
  formatCard,
  METHOD_LABELS,
  PAYMENT_STATUSES,
  REFUND_KIND_LABELS,
  REFUND_STATUSES,
  TICKET_STATUSES,
} from './labels.ts';

const STATUS_WIDTH = 170;
const AMOUNT_WIDTH = 120;

const joinDetails = (...details: (string | null | false)[]) =>
  details.filter(Boolean).join(' · ');

function createAmountColumn<Row>(
  getCents: (row: Row) => number | null,
): Column<Row> {
  return {
    header: 'Amount',
    align: 'right',
    width: AMOUNT_WIDTH,
    render: row => <Money cents={getCents(row) ?? 0} />,
  };
}

export const TICKET_COLUMNS: Column<Schemas['Ticket']>[] = [
  {
    header: 'Ticket',
    render: ({ticketTypeName, holderName, holderEmail}) => (
      <PrimaryCell
        title={ticketTypeName}
        caption={joinDetails(holderName, holderEmail)}
      />
    ),
  },
  {
    header: 'Status',
    width: STATUS_WIDTH,
    render: ({status}) => <StatusBadge {...TICKET_STATUSES[status]} />,
  },
  createAmountColumn(ticket => ticket.allocatedTotalCents),
];

export const PAYMENT_COLUMNS: Column<Schemas['Payment']>[] = [
  {
    header: 'Payment',
    render: payment => (
      <PrimaryCell
        title={joinDetails(METHOD_LABELS[payment.method], formatCard(payment))}
        caption={joinDetails(
          formatDateTime(payment.createdAt),
          payment.exchangeId && 'For an exchange',
          payment.isLateCharge ? 'Charged late' : payment.failureMessage,
        )}
      />
    ),
  },
  {
    header: 'Status',
    width: STATUS_WIDTH,
    render: ({status}) => <StatusBadge {...PAYMENT_STATUSES[status]} />,
  },
  createAmountColumn(payment => payment.amountCents),
];

export const REFUND_COLUMNS: Column<Schemas['Refund']>[] = [
  {
    header: 'Refund',
    render: ({kind, parts, reason, denialNote, createdAt}) => (
      <PrimaryCell
        title={joinDetails(
          REFUND_KIND_LABELS[kind],
          ...parts.map(part => formatCard(part) ?? 'Voucher'),
        )}
        caption={joinDetails(
          formatDateTime(createdAt),
          reason,
          denialNote && `Denied: ${denialNote}`,
          ...parts.map(part => part.failureMessage),
        )}
      />
    ),
  },
  {
    header: 'Status',
    width: STATUS_WIDTH,
    render: ({status}) => <StatusBadge {...REFUND_STATUSES[status]} />,
  },
  createAmountColumn(refund => refund.amountCents),
];

interface OrderTableProps<Row> {
  title: string;
  columns: Column<Row>[];
  rows: Row[];
}

/** Renders nothing without rows. */
export function OrderTable<Row extends {id: string}>({
  title,
  ...props
}: OrderTableProps<Row>) {
  return (
    props.rows.length > 0 && (
      <Section title={title}>
        <DataTable
          isInSection
          label={title}
          getRowKey={row => row.id}
          minWidth={480}
          empty={null}
          {...props}
        />
      </Section>
    )
  );
}
