import {Button, Grid, Group, Stack, Text} from '@mantine/core';
import {IconArrowLeft} from '@tabler/icons-react';
import {Link, useParams} from 'react-router';
import {api, type Schemas} from '../../api/client.ts';
import {AmountList} from '../../components/AmountList.tsx';
import {ErrorAlert} from '../../components/ErrorAlert.tsx';
import {Page} from '../../components/Page.tsx';
import {PrimaryCell} from '../../components/PrimaryCell.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {Section} from '../../components/Section.tsx';
import {StatusBadge} from '../../components/StatusBadge.tsx';
import {formatDateTime, formatRate} from '../../utils/format.ts';
import {ORDER_STATUSES} from './labels.ts';
import {OrderHistory} from './OrderHistory.tsx';
import {
  OrderTable,
  PAYMENT_COLUMNS,
  REFUND_COLUMNS,
  TICKET_COLUMNS,
} from './OrderTables.tsx';

type Order = Schemas['Order'];

function Totals({totals}: {totals: Schemas['Quote']}) {
  const taxLabel = totals.taxMode === 'inclusive' ? 'Included tax' : 'Tax';
  const adjustments = [
    {label: `Promo ${totals.promo?.code}`, cents: -totals.discountCents},
    {label: 'Service fee', cents: totals.serviceFeeCents},
    {label: 'Processing fee', cents: totals.processingFeeCents},
    {
      label: `${taxLabel} (${formatRate(totals.taxRatePpm)})`,
      cents: totals.taxCents,
    },
  ];
  return (
    <AmountList
      lines={[
        {label: 'Subtotal', cents: totals.subtotalCents},
        ...adjustments.filter(line => line.cents !== 0),
        {label: 'Total', cents: totals.totalCents, isTotal: true},
      ]}
    />
  );
}

function UnissuedTickets({lines}: Order) {
  return (
    <Section
      title="Tickets"
      description="None were issued, because the order isn’t paid.">
      {lines.map(({ticketTypeId, ticketTypeName, quantity}) => (
        <Text key={ticketTypeId} size="sm" fw={700}>
          {quantity} × {ticketTypeName}
        </Text>
      ))}
    </Section>
  );
}

function OrderDetails({order}: {order: Order}) {
  const refundsQuery = api.useQuery('get', '/orders/{orderId}/refunds', {
    params: {path: {orderId: order.id}},
  });

  return (
    <Grid>
      <Grid.Col span={{base: 12, lg: 8}}>
        <Stack>
          {order.tickets.length === 0 && <UnissuedTickets {...order} />}
          <OrderTable
            title="Tickets"
            columns={TICKET_COLUMNS}
            rows={order.tickets}
          />
          <OrderTable
            title="Payments"
            columns={PAYMENT_COLUMNS}
            rows={order.billing?.payments ?? []}
          />
          <ErrorAlert error={refundsQuery.error} />
          <OrderTable
            title="Refunds"
            columns={REFUND_COLUMNS}
            rows={refundsQuery.data?.refunds ?? []}
          />
        </Stack>
      </Grid.Col>
      <Grid.Col span={{base: 12, lg: 4}}>
        <Stack>
          <Section title="Summary">
            {order.customerEmail && (
              <PrimaryCell title={order.customerEmail} caption="Customer" />
            )}
            {order.billing && <Totals totals={order.billing.totals} />}
          </Section>
          <OrderHistory orderId={order.id} />
        </Stack>
      </Grid.Col>
    </Grid>
  );
}

export default function OrderPage() {
  const {orderId = ''} = useParams();
  const query = api.useQuery('get', '/orders/{orderId}', {
    params: {path: {orderId}},
  });
  const order = query.data;

  return (
    <Page
      title={order ? `Order ${order.number}` : 'Order'}
      description={
        order && (
          <Group component="span" gap="xs">
            <StatusBadge {...ORDER_STATUSES[order.status]} />
            {order.channel === 'online' ? 'Imported' : 'Created'}{' '}
            {formatDateTime(order.createdAt)} by {order.createdBy}
          </Group>
        )
      }
      actions={
        <Button
          component={Link}
          to="../orders"
          variant="default"
          leftSection={<IconArrowLeft size={18} />}>
          All orders
        </Button>
      }>
      <QueryState query={query}>
        {data => <OrderDetails order={data} />}
      </QueryState>
    </Page>
  );
}
