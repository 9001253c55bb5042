import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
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
import {
  useCreateRefundMutation,
  useGetRefundQuoteQuery,
} from '../../features/refunds/refundsApi';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useWorkspace} from '../../hooks/useWorkspace';

export function useRefundForm(order: Order, orderRefunds: OrderRefunds) {
  const orderId = order.id;
  const navigation = useNavigation();
  const {currency} = useWorkspace().event;
  const limit = {refundableCents: orderRefunds.refundableCents, currency};
  const [createRefund, creation] = useCreateRefundMutation();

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
  const ticketIds = listAvailableTickets(order, orderRefunds)
    .map(ticket => ticket.id)
    .filter(id => enteredValues.ticketIds.includes(id));
  const values = {...enteredValues, ticketIds};

  const {request, issue} = parseRefundSelection(values, limit);
  const isTyping = useDebouncedValue(values.amountText) !== values.amountText;
  const quoteQuery = useGetRefundQuoteQuery(
    request && !isTyping && !creation.isSuccess
      ? {orderId, refundQuoteRequest: request}
      : skipToken,
  );
  const quote = quoteQuery.error ? undefined : quoteQuery.currentData;

  async function sendRefund(refundArguments: CreateRefundApiArg) {
    const {data} = await createRefund(refundArguments);
    if (data) {
      navigation.dispatch(
        StackActions.replace('RefundStatus', {refundId: data.id}),
      );
    }
  }

  const submitForm = form.handleSubmit(async ({reason}) => {
    if (request && quote) {
      await sendRefund({
        orderId,
        'idempotency-key': createUuid(),
        refundRequest: {
          ...request,
          reason,
          expectedAmountCents: quote.amountCents,
        },
      });
    }
  });

  const hasEnteredAmount = values.amountText.trim() !== '' && !isTyping;
  return {
    form,
    values,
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
    sendRefund,
    submitForm: () => submitForm(),
  };
}
