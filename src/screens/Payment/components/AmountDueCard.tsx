import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {describePayment} from '../../../features/checkout/paymentLabels';
import type {PaymentState} from '../../../features/checkout/paymentState';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {spacing} from '../../../styles';
import {useAmountDue} from '../useAmountDue';

/** The amount due, and the vouchers that have reduced it. */
export function AmountDueCard({state}: {state: PaymentState}) {
  const formatMoney = useFormatMoney();
  const amount = useAmountDue(state);
  const paidPayments = (state.snapshot?.payments ?? []).filter(
    payment => payment.status === 'succeeded',
  );
  const label = paidPayments.length > 0 ? 'Still to pay' : 'To pay';
  useAnnouncement(amount && `${label}: ${amount}`);

  return (
    <Card style={styles.card}>
      <Text variant="label">{label}</Text>
      <Text variant="amount" isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
      {paidPayments.length > 0 && <Divider style={styles.divider} />}
      {paidPayments.map(payment => (
        <ValueRow
          key={payment.id}
          label={describePayment(payment)}
          value={formatMoney(-payment.amountCents)}
          valueColor="success"
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2},
  divider: {marginVertical: spacing.sm},
});
