import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import type {
  CreateRefundApiArg,
  Order,
  OrderRefunds,
} from '../../api/generatedApi';
import {listAvailableTickets} from '../../features/orders/tickets';
import {
  createRefundFormSchema,
  parseRefundSelection,
  type RefundFormValues,
} from '../../features/refunds/refundForm';
import {listEarlierRefunds} from '../../features/refunds/refundPhase';
import {
  cacheRefund,
  useCreateRefundMutation,
  useGetRefundQuoteQuery,
} from '../../features/refunds/refundsApi';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppDispatch} from '../../redux/hooks';

export function useRefundForm(order: Order, orderRefunds: OrderRefunds) {
  const orderId = order.id;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {currency} = useWorkspace().event;
  const limit = {refundableCents: orderRefunds.refundableCents, currency};
  const [createRefund, creation] = useCreateRefundMutation();
  const earlierRefunds = listEarlierRefunds(orderRefunds);
  const [repeatRefund, setRepeatRefund] = useState<CreateRefundApiArg>();

  const form = useForm<RefundFormValues>({
    resolver: zodResolver(createRefundFormSchema(limit)),
    defaultValues: {
      scope: 'full',
      ticketIds: [],
      amountText: '',
      destination: orderRefunds.cards.length > 0 ? 'card' : 'voucher',
      reason: '',
    },
  });
  const enteredValues = useWatch({
    control: form.control,
    compute: (current: RefundFormValues) => current,
  });
  // Another device can refund or exchange a ticket after it was chosen here.
  const enteredIds = new Set(enteredValues.ticketIds);
  const selectedTickets = listAvailableTickets(order, orderRefunds).filter(
    ({id}) => enteredIds.has(id),
  );
  const values = {
    ...enteredValues,
    ticketIds: selectedTickets.map(({id}) => id),
  };

  const {request, issue} = parseRefundSelection(values, limit);
  const isTyping = useDebouncedValue(values.amountText) !== values.amountText;
  const quoteQuery = useGetRefundQuoteQuery(
    request && !isTyping && !creation.isSuccess
      ? {orderId, refundQuoteRequest: request}
      : skipToken,
  );
  const quote = quoteQuery.error ? undefined : quoteQuery.currentData;

  async function sendRefund(refundArguments: CreateRefundApiArg) {
    setRepeatRefund(undefined);
    const {data} = await createRefund(refundArguments);
    if (data) {
      dispatch(cacheRefund(data));
      navigation.dispatch(
        StackActions.replace('RefundStatus', {refundId: data.id}),
      );
    }
  }

  const submitForm = form.handleSubmit(async ({reason}) => {
    if (!request || !quote) {
      return;
    }
    const refundArguments = {
      orderId,
      'idempotency-key': createUuid(),
      refundRequest: {
        ...request,
        reason,
        expectedAmountCents: quote.amountCents,
      },
    };
    if (earlierRefunds.length > 0 && quote.amountCents > 0) {
      setRepeatRefund(refundArguments);
    } else {
      await sendRefund(refundArguments);
    }
  });

  const hasEnteredAmount = values.amountText.trim() !== '' && !isTyping;
  return {
    form,
    values,
    selectedTickets,
    /** Shown after a pause in typing, or after a submission. */
    selectionError:
      form.formState.isSubmitted ||
      (values.scope === 'amount' && hasEnteredAmount)
        ? issue?.message
        : undefined,
    /** Undefined unless it describes the form's current values. */
    quote,
    quoteQuery,
    isAwaitingQuote: request !== undefined && !quote,
    creation,
    earlierRefunds,
    /** A submitted refund that waits for the operator to confirm it against `earlierRefunds`. */
    repeatRefund,
    cancelRepeatRefund: () => setRepeatRefund(undefined),
    sendRefund,
    submitForm: () => submitForm(),
  };
}
