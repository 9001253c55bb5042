import type {Exchange} from '../../../api/generatedApi';
import {AmountRow} from '../../../components/AmountRow';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {formatEventTimestamp} from '../../../utils/eventTime';

const SETTLEMENT_LABELS: Record<Exchange['settlement'], string> = {
  collected: 'Collected',
  credited_card: 'Credit to card',
  credited_voucher: 'Credit to voucher',
  none: 'No difference',
};

function describeOutcome({status, settlement}: Exchange): string {
  return {
    pending: 'Awaiting payment',
    failed: 'Not completed',
    completed: SETTLEMENT_LABELS[settlement],
  }[status];
}

export function ExchangesSection({exchanges}: {exchanges: Exchange[]}) {
  const formatMoney = useFormatMoney();

  function renderExchange(exchange: Exchange) {
    return (
      <AmountRow
        title={`${exchange.oldTicketTypeName} to ${exchange.newTicketTypeName}`}
        caption={`${describeOutcome(exchange)} · ${formatEventTimestamp(exchange.createdAt)}`}
        amount={formatMoney(exchange.differenceCents)}
        amountColor={exchange.status === 'completed' ? 'text' : 'textSecondary'}
      />
    );
  }

  return (
    exchanges.length > 0 && (
      <Section title="Exchanges">
        <RowGroup items={exchanges} renderItem={renderExchange} />
      </Section>
    )
  );
}
