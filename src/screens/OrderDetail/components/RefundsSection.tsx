import {useNavigation} from '@react-navigation/native';
import type {Refund} from '../../../api/generatedApi';
import {AmountRow} from '../../../components/AmountRow';
import {Badge} from '../../../components/Badge';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Touchable} from '../../../components/Touchable';
import {
  describeDestination,
  describeRefundSubject,
} from '../../../features/refunds/refundLabels';
import {
  getRefundPhase,
  REFUND_BADGES,
} from '../../../features/refunds/refundPhase';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {formatEventTimestamp} from '../../../utils/eventTime';

export function RefundsSection({refunds}: {refunds: Refund[]}) {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();

  function renderRefund(refund: Refund) {
    const destination = [describeDestination(refund), refund.voucherCode]
      .filter(Boolean)
      .join(' ');
    return (
      <Touchable
        accessibilityHint="Opens the refund"
        onPress={() =>
          navigation.navigate('RefundStatus', {refundId: refund.id})
        }>
        <AmountRow
          title={describeRefundSubject(refund)}
          caption={`${destination} · ${formatEventTimestamp(refund.createdAt)}`}
          badge={
            <Badge {...REFUND_BADGES[getRefundPhase(refund)]} isUppercase />
          }
          amount={formatMoney(refund.amountCents)}
          amountColor={refund.acceptedAt ? 'text' : 'textSecondary'}
          hasChevron
        />
      </Touchable>
    );
  }

  return (
    refunds.length > 0 && (
      <Section title="Refunds">
        <RowGroup items={refunds} renderItem={renderRefund} />
      </Section>
    )
  );
}
