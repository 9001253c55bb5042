import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Controller} from 'react-hook-form';
import type {Order, OrderRefunds, RefundQuote} from '../../../api/generatedApi';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {DestinationPicker} from '../../../components/DestinationPicker';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Notice} from '../../../components/Notice';
import {QuoteErrorNotice} from '../../../components/QuoteErrorNotice';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {StackHeader} from '../../../components/StackHeader';
import {TextField} from '../../../components/TextField';
import {UnconfirmedRequest} from '../../../components/UnconfirmedRequest';
import {hasRefundableItems} from '../../../features/orders/tickets';
import {
  describeReducedRefund,
  describeUsedTickets,
} from '../../../features/refunds/refundLabels';
import {selectUnconfirmedRefund} from '../../../features/unconfirmedRequests/unconfirmedRequestsSlice';
import {useBackInterceptor} from '../../../hooks/useBackInterceptor';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useAppSelector} from '../../../redux/hooks';
import {useRefundForm} from '../useRefundForm';
import {RefundScope} from './RefundScope';
import {RepeatRefundDialog} from './RepeatRefundDialog';

interface Props {
  order: Order;
  orderRefunds: OrderRefunds;
}

export function RefundForm({order, orderRefunds}: Props) {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const controller = useRefundForm(order, orderRefunds);
  const {form, values, quote, quoteQuery, creation, repeatRefund} = controller;
  const unconfirmedRefund = useAppSelector(state =>
    selectUnconfirmedRefund(state, order.id),
  );
  const [discard, setDiscard] = useState<{leaveScreen(): void}>();

  const isRefundable = hasRefundableItems(order, orderRefunds);
  const hasTypedText =
    isRefundable &&
    !unconfirmedRefund &&
    Boolean(values.reason.trim() || values.amountText.trim());
  useBackInterceptor(creation.isLoading || hasTypedText, leaveScreen => {
    if (!creation.isLoading) {
      setDiscard({leaveScreen});
    }
  });

  function getButtonLabel({amountCents, needsApproval}: RefundQuote): string {
    const amount = formatMoney(amountCents);
    return needsApproval ? `Request ${amount} refund` : `Refund ${amount}`;
  }

  if (unconfirmedRefund) {
    const {expectedAmountCents = 0} = unconfirmedRefund.refundRequest;
    return (
      <UnconfirmedRequest
        title="Refund"
        amount={formatMoney(expectedAmountCents)}
        idempotencyKey={unconfirmedRefund['idempotency-key']}
        isRetrying={creation.isLoading}
        onRetry={() => controller.sendRefund(unconfirmedRefund)}
      />
    );
  }

  const header = <StackHeader title="Refund" />;
  if (!isRefundable) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cash-check"
          title="Nothing left to refund"
          message="This order is fully refunded, or a refund of the rest is in progress."
          action={{label: 'View order', onPress: () => navigation.goBack()}}
        />
      </Screen>
    );
  }

  const usedTicketWarning = quote && describeUsedTickets(quote.tickets);
  const reductionWarning =
    quote &&
    values.scope === 'tickets' &&
    describeReducedRefund(controller.selectedTickets, quote, formatMoney);
  return (
    <Screen
      header={header}
      footer={
        <ActionBar>
          <ErrorNotice error={!quoteQuery.error && creation.error} />
          <QuoteErrorNotice query={quoteQuery} />
          {reductionWarning && !isKeyboardVisible && (
            <Notice tone="warning" message={reductionWarning} />
          )}
          <Button
            label={quote ? getButtonLabel(quote) : 'Refund'}
            isLoading={creation.isLoading}
            isDisabled={isOffline || controller.isAwaitingQuote}
            onPress={controller.submitForm}
          />
        </ActionBar>
      }>
      <ScrollContent>
        <RefundScope
          order={order}
          orderRefunds={orderRefunds}
          controller={controller}
        />
        {usedTicketWarning && (
          <Notice tone="warning" message={usedTicketWarning} />
        )}
        {orderRefunds.refundableCents > 0 && (
          <DestinationPicker
            title="Refund to"
            cards={orderRefunds.cards}
            shares={quote?.shares}
            value={values.destination}
            onChange={destination => form.setValue('destination', destination)}
          />
        )}
        <Controller
          control={form.control}
          name="reason"
          render={({field, fieldState}) => (
            <TextField
              ref={field.ref}
              label="Reason"
              isLabelVisible
              placeholder="Why is this refunded?"
              multiline
              enterKeyHint="done"
              submitBehavior="blurAndSubmit"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        {orderRefunds.needsApproval && (
          <Notice
            tone="warning"
            icon="shield-account-outline"
            message="A supervisor has to approve this refund."
          />
        )}
      </ScrollContent>
      {repeatRefund && (
        <RepeatRefundDialog
          amountCents={repeatRefund.refundRequest.expectedAmountCents ?? 0}
          earlierRefunds={controller.earlierRefunds}
          onConfirm={() => controller.sendRefund(repeatRefund)}
          onCancel={controller.cancelRepeatRefund}
        />
      )}
      {discard && (
        <ConfirmDialog
          title="Discard this refund?"
          message="What you typed will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={discard.leaveScreen}
          onCancel={() => setDiscard(undefined)}
        />
      )}
    </Screen>
  );
}
