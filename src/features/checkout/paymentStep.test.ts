import {
  createOrder,
  declinedPayment,
  pendingPayment,
} from '../../../dev/fake-api/saleFixtures';
import {chooseMethod} from './openPayment';
import {createSaleSnapshot} from './paymentRequests';
import {
  commandIssued,
  leaveRequested,
  paymentOpened,
  paymentSlice,
  requestFailed,
  snapshotLoaded,
} from './paymentSlice';
import {getPaymentStep, mayBeCharged} from './paymentStep';

const connectionFailure = requestFailed({code: 'no_response'});

function loadPayment(payment, answer?) {
  const snapshot = {
    ...createSaleSnapshot(createOrder('pending')),
    payments: [payment],
    pendingPayment: payment.status === 'pending' ? payment : null,
  };
  return snapshotLoaded({snapshot, answer});
}

function reduceActions(...actions) {
  const opening = paymentOpened({
    target: {orderId: 'order-1'},
    isCartOrder: true,
  });
  return [opening, ...actions].reduce(paymentSlice.reducer, undefined);
}

it('does not show the earlier decline when a retry gets no answer', () => {
  const state = reduceActions(
    loadPayment(declinedPayment),
    chooseMethod('card_present'),
    connectionFailure,
  );
  expect(getPaymentStep(state)).toEqual({
    name: 'unknown',
    unreachable: 'server',
  });
});

it('does not take a poll that was in flight for the answer to a command', () => {
  const state = reduceActions(
    chooseMethod('card_present'),
    loadPayment(declinedPayment),
  );
  expect(getPaymentStep(state)).toEqual({
    name: 'working',
    activity: 'starting',
  });
});

it('ignores a second attempt while the first has no answer', () => {
  const firstAttempt = chooseMethod('card_present');
  const state = reduceActions(firstAttempt, chooseMethod('manual_card'));
  expect(state.command).toEqual(firstAttempt.payload);
});

it('keeps a cancellation that was issued while the start was in flight', () => {
  const start = chooseMethod('card_present');
  const answer = {idempotencyKey: start.payload.idempotencyKey, refusal: null};
  const state = reduceActions(
    start,
    commandIssued({type: 'cancel'}),
    loadPayment(pendingPayment, answer),
  );
  expect(state.command?.type).toBe('cancel');
});

it('shows an unreachable processor as an unknown outcome', () => {
  const state = reduceActions(
    loadPayment({...pendingPayment, isProcessorUnreachable: true}),
  );
  expect(getPaymentStep(state)).toEqual({
    name: 'unknown',
    unreachable: 'processor',
  });
});

it('keeps the card form open when a poll fails', () => {
  const state = reduceActions(
    loadPayment({...pendingPayment, cardFormUrl: 'https://example.com/form'}),
    connectionFailure,
  );
  expect(getPaymentStep(state).name).toBe('card_form');
});

it('knows that no card is charged when leaving after a decline', () => {
  const state = reduceActions(
    loadPayment(declinedPayment),
    leaveRequested(),
    connectionFailure,
  );
  expect(mayBeCharged(state)).toBe(false);
});

it('assumes a possible charge when leaving an unanswered attempt', () => {
  const state = reduceActions(
    loadPayment(declinedPayment),
    chooseMethod('card_present'),
    connectionFailure,
    leaveRequested(),
  );
  expect(mayBeCharged(state)).toBe(true);
});
