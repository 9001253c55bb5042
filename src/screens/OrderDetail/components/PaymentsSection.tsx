import {useState} from 'react';
import type {
  Order,
  OrderBilling,
  Payment,
  PaymentMethod,
} from '../../../api/generatedApi';
import {AmountRow} from '../../../components/AmountRow';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {EmailReceiptDialog} from '../../../components/EmailReceiptDialog';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Notice} from '../../../components/Notice';
import {PriceBreakdown} from '../../../components/PriceBreakdown';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {describePayment} from '../../../features/checkout/paymentLabels';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useIsOffline} from '../../../hooks/useIsOffline';

const METHODS: Record<PaymentMethod, {label: string; icon: IconName}> = {
  card_present: {label: 'Card reader', icon: 'credit-card-outline'},
  manual_card: {label: 'Entered by hand', icon: 'keyboard-outline'},
  voucher: {label: 'From its balance', icon: 'gift-outline'},
  external: {label: 'Online', icon: 'web'},
};

function renderStatusBadge({status, isLateCharge, failureCode}: Payment) {
  if (isLateCharge) {
    return <Badge label="Late charge" tone="warning" isUppercase />;
  }
  if (status === 'failed') {
    const label = failureCode === 'declined' ? 'Declined' : 'Not charged';
    return <Badge label={label} isUppercase />;
  }
  return (
    status === 'pending' && (
      <Badge label="In progress" tone="accent" isUppercase />
    )
  );
}

function describeDetails({method, exchangeId, isLateCharge}: Payment): string {
  return [
    METHODS[method].label,
    exchangeId && 'Exchange',
    isLateCharge && 'Charged after it had ended. See Refunds.',
  ]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  order: Order;
  billing: OrderBilling;
}

export function PaymentsSection({order, billing}: Props) {
  const formatMoney = useFormatMoney();
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [recipient, setRecipient] = useState<string>();

  function renderPayment(payment: Payment) {
    const hasSucceeded = payment.status === 'succeeded';
    return (
      <AmountRow
        leading={
          <IconTile
            icon={METHODS[payment.method].icon}
            tone={hasSucceeded ? 'accent' : 'neutral'}
          />
        }
        title={describePayment(payment)}
        caption={describeDetails(payment)}
        badge={renderStatusBadge(payment)}
        amount={formatMoney(payment.amountCents)}
        amountColor={hasSucceeded ? 'text' : 'textSecondary'}
      />
    );
  }

  return (
    <Section title="Payments">
      {billing.payments.length > 0 && (
        <RowGroup items={billing.payments} renderItem={renderPayment} />
      )}
      <PriceBreakdown quote={billing.totals} />
      {order.tickets.length > 0 && (
        <Button
          label="E-mail receipt"
          icon="email-outline"
          variant="secondary"
          isCompact
          isDisabled={isOffline}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {recipient && (
        <Notice tone="success" message={`Receipt sent to ${recipient}`} />
      )}
      {isDialogOpen && (
        <EmailReceiptDialog
          order={order}
          onSent={setRecipient}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
}
