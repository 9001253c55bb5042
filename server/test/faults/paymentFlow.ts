import {setTimeout as sleep} from 'node:timers/promises';
import {createFakeCardToken} from '../../dev/processors/fakeCardToken.ts';
import {getRefusalCode} from './device.ts';

// The app's payment screen. A `target` is {orderId, exchangeId?}.

/** As in the app. */
const POLL_INTERVAL_MS = 700;

const MAX_ATTEMPT_COUNT = 3;

/** After this many polls the operator stops waiting for the customer. */
const MAX_POLL_COUNT = 3;

const READER_OUTCOMES = [
  {value: 'approve', weight: 16},
  {value: 'decline', weight: 1},
  {value: 'wait', weight: 2},
  {value: 'reader_offline', weight: 1},
];

/** Polls until the payment is final, or `maxPollCount` times. */
async function followPayment(device, startedPayment, maxPollCount = Infinity) {
  let payment = startedPayment;
  let pollCount = 0;
  while (payment.status === 'pending' && pollCount++ < maxPollCount) {
    await sleep(POLL_INTERVAL_MS);
    payment = await device.get(`/payment-intents/${payment.id}`);
    if (payment.status === 'pending' && payment.payable.status !== 'pending') {
      device.observations.inconsistentResponses.push(payment);
    }
  }
  return payment;
}

/** Sometimes the card is charged although the cancellation succeeded. */
async function cancelPayment(device, {id}) {
  await followPayment(
    device,
    await device.post(`/payment-intents/${id}/cancel`),
  );
  const {merchant} = device.event;
  const fakePayment = merchant.gateway.latestPaymentByPaymentId.get(id);
  if (fakePayment?.isCancelled && fakePayment.readerId && device.decide(0.5)) {
    merchant.approvePayment(id);
  }
}

function startPayment(device, {orderId, exchangeId}, request) {
  return device.post(`/orders/${orderId}/payment-intents`, {
    ...request,
    exchangeId,
  });
}

function payByReader(device, target) {
  const {event, readerId, random} = device;
  event.merchant.configureNext({
    readerOutcome: random.helpers.weightedArrayElement(READER_OUTCOMES),
  });
  return startPayment(device, target, {method: 'card_present', readerId});
}

async function payByManualEntry(device, target) {
  const {id} = await startPayment(device, target, {method: 'manual_card'});
  return device.post(`/payment-intents/${id}/confirm`, {
    cardToken: createFakeCardToken(device.decide(0.1) ? 'decline' : 'approve'),
  });
}

/** Takes one of the newest vouchers, so that devices compete for their balances. */
export function payByVoucher(device, target) {
  const voucherCode = device.pickItem(device.voucherCodes.slice(-10));
  return startPayment(device, target, {method: 'voucher', voucherCode});
}

/** Returns pending, paid or failed. */
async function getTargetStatus(device, {orderId, exchangeId}) {
  const payable = await device.get(
    exchangeId ? `/exchanges/${exchangeId}` : `/orders/${orderId}`,
  );
  const {status, billing} = payable;
  if (status === 'pending' && (billing ?? payable).amountDueCents === 0) {
    device.observations.inconsistentResponses.push(payable);
  }
  return status === 'pending' || status === 'failed' ? status : 'paid';
}

async function cancelTarget(device, target) {
  const {orderId, exchangeId} = target;
  for (;;) {
    await device.post(
      exchangeId
        ? `/exchanges/${exchangeId}/cancel`
        : `/orders/${orderId}/cancel`,
    );
    const status = await getTargetStatus(device, target);
    if (status !== 'pending') {
      return status;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** A payment left pending is cancelled here, or else by the next attempt. */
async function finishAttempt(device, startedPayment) {
  const payment = await followPayment(device, startedPayment, MAX_POLL_COUNT);
  if (payment.status === 'pending' && device.decide(0.6)) {
    await cancelPayment(device, payment);
  }
}

async function attemptPayments(device, target, firstMethod) {
  const pickCardMethod = () =>
    device.decide(0.6) ? payByReader : payByManualEntry;

  for (let index = 0; index < MAX_ATTEMPT_COUNT; index++) {
    const startPayment = (index === 0 && firstMethod) || pickCardMethod();
    try {
      const payment = await startPayment(device, target);
      if (device.decide(0.02)) {
        return 'abandoned';
      }
      await finishAttempt(device, payment);
    } catch (error) {
      // The target's state outranks a refusal.
      getRefusalCode(error);
    }
    const status = await getTargetStatus(device, target);
    if (status !== 'pending') {
      return status;
    }
    if (device.decide(0.15)) {
      break;
    }
  }
  return cancelTarget(device, target);
}

/** Returns paid, failed, or abandoned for a phone that never returns to the payment. */
export async function collectPayment(device, target, firstMethod?) {
  const status = await attemptPayments(device, target, firstMethod);
  if (status !== 'abandoned') {
    const id = target.exchangeId ?? target.orderId;
    device.observations.outcomes.push({id, status});
  }
  return status;
}
