import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {getProblem} from '../api/apiError';
import {getErrorMessage} from '../api/errorMessages';
import type {Refund, RefundDestination} from '../api/generatedApi';
import {denialNoteSchema} from '../features/refunds/refundForm';
import {describeLaterRefunds} from '../features/refunds/refundLabels';
import {getStatusAmountCents} from '../features/refunds/refundPhase';
import {useFormatMoney} from '../hooks/useFormatMoney';
import {useIsOffline} from '../hooks/useIsOffline';
import {useRefundDecision, type Decision} from '../hooks/useRefundDecision';
import {spacing} from '../styles';
import {Button} from './Button';
import {ConfirmDialog} from './ConfirmDialog';
import {ErrorNotice} from './ErrorNotice';
import {Notice} from './Notice';
import {PromptDialog} from './PromptDialog';

const MIN_BUTTON_WIDTH = 125;

interface Props {
  refund: Refund;
  isCompact?: boolean;
}

/** An approver's buttons for a requested or failed refund, and why a decision was refused. */
export function RefundDecision({refund, isCompact}: Props) {
  const formatMoney = useFormatMoney();
  const buttonWidth = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  const isOffline = useIsOffline();
  const {sendDecision, pendingType, error, clearError} = useRefundDecision(
    refund.id,
  );
  const [dialogType, setDialogType] = useState<'deny' | RefundDestination>();
  const {laterRefundsCents} = refund;
  const hasFailed = refund.status === 'failed';
  const amount = formatMoney(getStatusAmountCents(refund));
  const denialLabel = hasFailed ? 'Dismiss' : 'Deny';

  function startDecision(type: Decision['type']) {
    if (type === 'approve' || (type !== 'deny' && laterRefundsCents === 0)) {
      return sendDecision({type});
    }
    clearError();
    setDialogType(type);
  }

  function getButtonProps(label: string, type: Decision['type']) {
    return {
      label,
      accessibilityLabel: `${label}, ${amount}, order ${refund.orderNumber}`,
      isCompact,
      isLoading: pendingType === type,
      isDisabled: isOffline || pendingType !== undefined,
      onPress: () => startDecision(type),
      style: [styles.button, {flexBasis: buttonWidth}],
    };
  }

  async function denyRefund(note: string) {
    const isSaved = await sendDecision({type: 'deny', note});
    setDialogType(isSaved ? undefined : 'deny');
  }

  async function confirmRetry(type: RefundDestination) {
    await sendDecision({type, confirmedLaterRefundsCents: laterRefundsCents});
    setDialogType(undefined);
  }

  if (!refund.needsDecision) {
    return (
      getProblem(error)?.code === 'refund_already_decided' && (
        <Notice tone="warning" message={getErrorMessage(error)} />
      )
    );
  }
  return (
    <>
      {!dialogType && <ErrorNotice error={error} />}
      {hasFailed ? (
        <View style={styles.buttons}>
          <Button
            {...getButtonProps('Retry card', 'card')}
            variant="secondary"
          />
          <Button {...getButtonProps('Issue voucher', 'voucher')} />
          <Button
            {...getButtonProps(denialLabel, 'deny')}
            variant="link"
            isCompact
            style={styles.link}
          />
        </View>
      ) : (
        <View style={styles.buttons}>
          <Button
            {...getButtonProps(denialLabel, 'deny')}
            variant="secondary"
          />
          <Button {...getButtonProps('Approve', 'approve')} />
        </View>
      )}
      {dialogType === 'deny' && (
        <PromptDialog
          title={`${denialLabel} ${amount} refund?`}
          message="This refund won’t be paid. Your note goes on the order."
          confirmLabel={`${denialLabel} refund`}
          isDestructive
          field={{label: 'Note'}}
          schema={denialNoteSchema}
          isLoading={pendingType === 'deny'}
          isConfirmDisabled={isOffline}
          error={error}
          onSubmit={denyRefund}
          onCancel={() => setDialogType(undefined)}
        />
      )}
      {dialogType && dialogType !== 'deny' && (
        <ConfirmDialog
          title={`Pay ${amount} as well?`}
          message={`${describeLaterRefunds(refund, formatMoney)} Go on only if the customer is still owed this ${amount}.`}
          confirmLabel={`Pay ${amount}`}
          isDestructive
          isLoading={pendingType === dialogType}
          isConfirmDisabled={isOffline}
          onConfirm={() => confirmRetry(dialogType)}
          onCancel={() => setDialogType(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  button: {flexGrow: 1, paddingHorizontal: spacing.sm},
  link: {width: '100%', marginBottom: -spacing.sm},
});
