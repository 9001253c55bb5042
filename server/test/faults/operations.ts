import {randomUUID} from 'node:crypto';
import {getRefusalCode} from './device.ts';
import {collectPayment, payByVoucher} from './paymentFlow.ts';
import {PROMO_CODE} from './venue.ts';

// Each operation is one customer's business at a device, and returns its outcome.

/** Devices choose among this many of the newest orders, so that they collide. */
const RECENT_ORDER_COUNT = 15;

/** Not `succeed`, which is the default. */
const REFUND_OUTCOMES = [
  'fail',
  'pending_then_succeed',
  'pending_then_fail',
  'not_settled',
];

const createHolder = () => ({name: randomUUID()});

async function sellTickets(device, firstMethod?) {
  const {event, random} = device;
  const lines = random.helpers
    .arrayElements(event.ticketTypeIds, {min: 1, max: 2})
    .map(ticketTypeId => ({ticketTypeId, quantity: device.pickItem([1, 2])}));
  const promoCode = device.decide(0.1) ? PROMO_CODE : undefined;
  const quote = await device.post(`/events/${event.id}/quotes`, {
    lines,
    promoCode,
  });
  const order = await device.post(`/events/${event.id}/orders`, {
    lines: lines.map(line => ({
      ...line,
      holders: Array.from({length: line.quantity}, createHolder),
    })),
    promoCode,
    customerEmail: device.decide(0.3)
      ? `${randomUUID()}@example.com`
      : undefined,
    expectedTotalCents: quote.totalCents,
  });

  const status =
    order.status === 'pending'
      ? await collectPayment(device, {orderId: order.id}, firstMethod)
      : order.status;
  if (status === 'paid') {
    event.paidOrderIds.push(order.id);
  }
  return status;
}

async function lookUpTicket(device) {
  const recentIds = device.event.paidOrderIds.slice(-RECENT_ORDER_COUNT);
  const order = await device.get(`/orders/${device.pickItem(recentIds)}`);
  return {orderId: order.id, ticket: device.pickItem(order.tickets)};
}

async function scanTicket(device) {
  const {ticket} = await lookUpTicket(device);
  const scanId = randomUUID();
  const {result} = await device.post(`/events/${device.event.id}/check-ins`, {
    scanId,
    qrToken: ticket.qrToken,
  });
  if (result === 'valid') {
    device.observations.admissions.push({scanId, ticketId: ticket.id});
  }
  return result;
}

/** Sends a request that may cause a refund, and keeps the voucher that it issues. */
async function postRefunding(device, path, body?) {
  if (device.decide(0.25)) {
    const refundOutcome = device.pickItem(REFUND_OUTCOMES);
    device.event.merchant.configureNext({refundOutcome});
  }
  const result = await device.post(path, body);
  if (result.status === 'processed') {
    device.observations.outcomes.push({id: result.id, status: 'paid'});
  }
  const {voucherCode} = result.credit ?? result;
  if (voucherCode) {
    device.voucherCodes.push(voucherCode);
  }
  return result;
}

const pickDestination = device => (device.decide(0.7) ? 'card' : 'voucher');

async function refundOrder(device) {
  const {orderId, ticket} = await lookUpTicket(device);
  const scope = device.pickItem([
    {ticketIds: [ticket.id]},
    {amountCents: device.random.number.int({min: 1, max: 6000})},
    {},
  ]);
  const {status} = await postRefunding(device, `/orders/${orderId}/refunds`, {
    ...scope,
    destination: pickDestination(device),
    reason: randomUUID(),
  });
  return status;
}

async function exchangeTicket(device) {
  const {orderId, ticket} = await lookUpTicket(device);
  const request = {
    ticketTypeId: device.pickItem(
      device.event.ticketTypeIds.filter(id => id !== ticket.ticketTypeId),
    ),
    destination: pickDestination(device),
  };
  const path = `/tickets/${ticket.id}`;
  const quote = await device.post(`${path}/exchange-quotes`, request);
  const {id, status} = await postRefunding(device, `${path}/exchanges`, {
    ...request,
    expectedDifferenceCents: quote.differenceCents,
  });
  if (status !== 'pending') {
    return status;
  }
  const firstMethod = device.decide(0.3) ? payByVoucher : undefined;
  return collectPayment(device, {orderId, exchangeId: id}, firstMethod);
}

function chooseDecision(device, {kind, status, laterRefundsCents}) {
  const confirmation = {confirmedLaterRefundsCents: laterRefundsCents};
  if (kind === 'late_charge') {
    return ['retry', {destination: 'card', ...confirmation}];
  }
  if (device.decide(0.2)) {
    return ['deny', {note: 'No receipt'}];
  }
  return status === 'requested'
    ? ['approve']
    : ['retry', {destination: pickDestination(device), ...confirmation}];
}

async function decideRefund(device) {
  const {items} = await device.get(`/events/${device.event.id}/refunds`);
  if (items.length === 0) {
    return 'none_waiting';
  }
  const waitingRefund = device.pickItem(items);
  const [decision, body] = chooseDecision(device, waitingRefund);
  const path = `/refunds/${waitingRefund.id}/${decision}`;
  const {status} = await postRefunding(device, path, body);
  return status;
}

const OPERATIONS = {
  sale: sellTickets,
  redemption: device => sellTickets(device, payByVoucher),
  scan: scanTicket,
  refund: refundOrder,
  exchange: exchangeTicket,
  refund_decision: decideRefund,
};

function chooseOperationName({event, role, random}) {
  if (event.paidOrderIds.length === 0) {
    return 'sale';
  }
  return random.helpers.weightedArrayElement([
    {value: 'sale', weight: 30},
    {value: 'redemption', weight: 10},
    {value: 'scan', weight: 30},
    {value: 'refund', weight: 14},
    {value: 'exchange', weight: 14},
    ...(role === 'supervisor' ? [{value: 'refund_decision', weight: 15}] : []),
  ]);
}

const SUCCESSFUL_OUTCOMES = ['paid', 'valid', 'processed', 'completed'];

/** A device that behaves like the app never causes these refusals. */
const DEFECT_CODES = [
  'invalid_request',
  'unauthenticated',
  'not_permitted',
  'not_found',
  'idempotency_key_reused',
];

/** Without this check, a server that refused everything would keep every invariant. */
export function listOperationDefects(operations) {
  const namesWithoutSuccess = Object.keys(OPERATIONS).filter(
    expectedName =>
      !operations.some(
        ({name, outcome}) =>
          name === expectedName && SUCCESSFUL_OUTCOMES.includes(outcome),
      ),
  );
  return [
    ...namesWithoutSuccess.map(name => ({name, outcome: 'never succeeded'})),
    ...operations.filter(({outcome}) => DEFECT_CODES.includes(outcome)),
  ];
}

/** Runs one random operation. A refusal's code is its outcome. */
export async function runOperation(device) {
  const name = chooseOperationName(device);
  const outcome = await OPERATIONS[name](device).catch(getRefusalCode);
  return {name, outcome};
}
