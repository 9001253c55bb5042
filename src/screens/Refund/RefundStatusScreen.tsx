import {StyleSheet, View} from 'react-native';
import type {Refund} from '../../api/generatedApi';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {LaterRefundsNotice} from '../../components/LaterRefundsNotice';
import {QueryScreen} from '../../components/QueryScreen';
import {RefundDecision} from '../../components/RefundDecision';
import {RefundParts} from '../../components/RefundParts';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {StatusMessage} from '../../components/StatusMessage';
import {Text} from '../../components/Text';
import {VoucherCodeCard} from '../../components/VoucherCodeCard';
import {
  describeRefundFailure,
  describeRefundSubject,
} from '../../features/refunds/refundLabels';
import {
  getRefundBadge,
  getRefundPhase,
  getStatusAmountCents,
  isOpenRefund,
  isPartlyFailed,
} from '../../features/refunds/refundPhase';
import {refundsApi, useGetRefundQuery} from '../../features/refunds/refundsApi';
import {useFormatMoney} from '../../hooks/useFormatMoney';
import {usePollingOptions} from '../../hooks/usePollingOptions';
import {useHasPermission} from '../../hooks/useWorkspace';
import type {RootStackScreenProps} from '../../navigation/types';
import {spacing} from '../../styles';
import {formatEventTimestamp} from '../../utils/eventTime';

const STATUS_POLLING_INTERVAL_MS = 2000;

interface Description {
  icon: IconName;
  title: string;
  message?: string;
}

function describeStatus(refund: Refund, canApprove: boolean): Description {
  const {approvedBy, deniedBy, denialNote, needsDecision} = refund;
  switch (getRefundPhase(refund)) {
    case 'requested':
      return {
        icon: 'shield-account-outline',
        title: 'Awaiting supervisor',
        message:
          'This screen updates by itself. You can also leave and check the order later.',
      };
    case 'sending':
      return {
        icon: 'progress-clock',
        title: 'Sending the refund',
        message:
          'The processor hasn’t answered yet. Foyer keeps trying, so don’t refund again.',
      };
    case 'accepted':
      return {
        icon: 'bank-outline',
        title: 'Refund on its way',
        message:
          'The bank is still processing it. The customer doesn’t need to wait.',
      };
    case 'processed':
      return {
        icon: 'check-bold',
        title: 'Refund complete',
        message: approvedBy ? `Approved by ${approvedBy}` : undefined,
      };
    case 'denied':
      return {
        icon: 'cancel',
        title: 'Refund denied',
        message: `“${denialNote}”\n${deniedBy}`,
      };
    case 'failed':
      return {
        icon: 'credit-card-off-outline',
        title: isPartlyFailed(refund)
          ? 'Part of the refund failed'
          : 'Refund failed',
        message: [
          describeRefundFailure(refund),
          needsDecision &&
            !canApprove &&
            'A supervisor can retry it or issue a voucher.',
          deniedBy && `Dismissed by ${deniedBy}: “${denialNote}”`,
        ]
          .filter(Boolean)
          .join(' '),
      };
  }
}

export function RefundStatusScreen({
  navigation,
  route: {params},
}: RootStackScreenProps<'RefundStatus'>) {
  const formatMoney = useFormatMoney();
  const canApprove = useHasPermission('approve_refund');
  const cached = refundsApi.endpoints.getRefund.useQueryState(params).data;
  const isFinal = cached !== undefined && !isOpenRefund(cached);
  const query = useGetRefundQuery(params, {
    ...usePollingOptions(isFinal ? 0 : STATUS_POLLING_INTERVAL_MS),
    refetchOnMountOrArgChange: true,
  });

  function renderRefund(refund: Refund) {
    const phase = getRefundPhase(refund);
    const {tone} = getRefundBadge(refund);
    const isDecidable = canApprove && refund.needsDecision;
    return (
      <Screen
        header={<StackHeader title={refund.orderNumber} />}
        footer={
          <ActionBar>
            {canApprove && <RefundDecision refund={refund} />}
            {!isDecidable && (
              <Button
                label="Done"
                variant={phase === 'requested' ? 'secondary' : 'primary'}
                onPress={() => navigation.goBack()}
              />
            )}
          </ActionBar>
        }>
        <StatusMessage
          {...describeStatus(refund, canApprove)}
          tone={phase === 'denied' ? 'danger' : tone}
          amount={formatMoney(getStatusAmountCents(refund))}
          isPulsing={phase === 'requested' || phase === 'sending'}
          isCompact>
          <View style={styles.details}>
            {canApprove && <LaterRefundsNotice refund={refund} />}
            <VoucherCodeCard refund={refund} />
            <RefundParts refund={refund} />
            <Card style={styles.request}>
              <Text variant="rowTitle">{describeRefundSubject(refund)}</Text>
              <Text variant="notice">“{refund.reason}”</Text>
              <Text variant="caption">
                {formatEventTimestamp(refund.createdAt)} · {refund.requestedBy}
              </Text>
            </Card>
          </View>
        </StatusMessage>
      </Screen>
    );
  }

  return (
    <QueryScreen title="Refund" query={query}>
      {renderRefund}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  details: {alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.xs},
  request: {gap: 2, paddingVertical: 14},
});
