import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {LaterRefundsNotice} from '../../../components/LaterRefundsNotice';
import {Notice} from '../../../components/Notice';
import {RefundDecision} from '../../../components/RefundDecision';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {
  describeDecision,
  describeDestination,
  describeRefundFailure,
  describeRefundSubject,
  describeUsedTickets,
} from '../../../features/refunds/refundLabels';
import {
  getRefundBadge,
  getStatusAmountCents,
} from '../../../features/refunds/refundPhase';
import {useGetRefundQuery} from '../../../features/refunds/refundsApi';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {spacing} from '../../../styles';
import {formatEventTimestamp} from '../../../utils/eventTime';
import type {ApprovalRow} from '../useApprovalRows';

export function ApprovalCard({refund: listedRefund, isListed}: ApprovalRow) {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const {currentData: decidedRefund} = useGetRefundQuery(
    {refundId: listedRefund.id},
    {skip: isListed, refetchOnMountOrArgChange: true},
  );
  const refund = decidedRefund ?? listedRefund;
  const badge = getRefundBadge(refund);
  const usedTicketWarning = describeUsedTickets(refund.tickets);

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens the order"
        onPress={() =>
          navigation.navigate('OrderDetail', {orderId: refund.orderId})
        }
        style={styles.details}>
        <View style={styles.amountRow}>
          <Text variant="heading" isNumeric>
            {formatMoney(getStatusAmountCents(refund))}
          </Text>
          {refund.status === 'requested' ? (
            <Badge
              label={describeDestination(refund)}
              tone="accent"
              isUppercase
            />
          ) : (
            <Badge {...badge} isUppercase />
          )}
        </View>
        <Text variant="rowTitle">{describeRefundSubject(refund)}</Text>
        <Text variant="caption">
          {refund.orderNumber} · {formatEventTimestamp(refund.createdAt)} ·{' '}
          {refund.requestedBy}
        </Text>
        <Text variant="notice" style={styles.reason}>
          “{refund.reason}”
        </Text>
      </Touchable>
      {usedTicketWarning && (
        <Notice tone="warning" message={usedTicketWarning} />
      )}
      {refund.status === 'failed' && (
        <Notice tone="danger" message={describeRefundFailure(refund)} />
      )}
      <LaterRefundsNotice refund={refund} />
      <RefundDecision refund={refund} isCompact />
      {!refund.needsDecision && (
        <Notice
          tone={badge.tone === 'success' ? 'success' : 'accent'}
          message={describeDecision(refund)}
          action={
            <Button
              label="View"
              accessibilityLabel={`View refund, order ${refund.orderNumber}`}
              variant="link"
              onPress={() =>
                navigation.navigate('RefundStatus', {refundId: refund.id})
              }
            />
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  details: {gap: 1},
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.sm,
  },
  reason: {marginTop: spacing.sm},
});
