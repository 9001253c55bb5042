import {v4 as createUuid} from 'uuid';
import {getProblem, getRefusal} from '../../api/apiError';
import type {
  Order,
  Payable,
  PaymentIntent,
  PaymentIntentRequest,
} from '../../api/generatedApi';
import type {AppDispatch} from '../../redux/store';
import {checkoutApi} from './checkoutApi';
import type {SnapshotResult} from './paymentSlice';
import type {
  PaymentCommand,
  PaymentSnapshot,
  PaymentState,
  PaymentTarget,
} from './paymentState';
import {isCancelledOnLeave} from './paymentStep';

const {endpoints} = checkoutApi;
const UNCACHED = {forceRefetch: true};
const UNTRACKED = {track: false};

export interface RequestContext {
  dispatch: AppDispatch;
  eventId: string;
  target: PaymentTarget;
}

/** Stays subscribed until the result is read, since an invalidation deletes an unused entry. */
async function readQuery<Data>(query: {
  unwrap(): Promise<Data>;
  unsubscribe(): void;
}): Promise<Data> {
  try {
    return await query.unwrap();
  } finally {
    query.unsubscribe();
  }
}

async function fetchExchangePayable(
  {dispatch}: RequestContext,
  exchangeId: string,
): Promise<Payable> {
  const {status, amountDueCents, expiresAt} = await readQuery(
    dispatch(endpoints.getExchange.initiate({exchangeId}, UNCACHED)),
  );
  return {
    status: status === 'completed' ? 'paid' : status,
    amountDueCents,
    expiresAt,
  };
}

function getSalePayable({status, billing, expiresAt}: Order): Payable {
  return {
    status: status === 'pending' || status === 'failed' ? status : 'paid',
    amountDueCents: billing?.amountDueCents ?? 0,
    expiresAt,
  };
}

/** The snapshot of a new sale, which has no payments yet. */
export function createSaleSnapshot(order: Order): PaymentSnapshot {
  const payable = getSalePayable(order);
  return {order, payable, payments: [], pendingPayment: null};
}

function fetchPayment({dispatch}: RequestContext, paymentId: string) {
  return readQuery(
    dispatch(endpoints.getPaymentIntent.initiate({paymentId}, UNCACHED)),
  );
}

async function fetchSnapshot(
  context: RequestContext,
): Promise<PaymentSnapshot> {
  const {orderId, exchangeId = null} = context.target;
  const order = await readQuery(
    context.dispatch(endpoints.getOrder.initiate({orderId}, UNCACHED)),
  );
  const payable = exchangeId
    ? await fetchExchangePayable(context, exchangeId)
    : getSalePayable(order);
  const payments = (order.billing?.payments ?? []).filter(
    payment => payment.exchangeId === exchangeId,
  );
  const snapshot = {order, payable, payments, pendingPayment: null};
  const pendingId = payments.find(({status}) => status === 'pending')?.id;
  return pendingId
    ? updateSnapshot(context, snapshot, await fetchPayment(context, pendingId))
    : snapshot;
}

/** Applies a pending `payment` to `snapshot`; anything else needs the order read again. */
async function updateSnapshot(
  context: RequestContext,
  snapshot: PaymentSnapshot | null,
  payment: PaymentIntent | null,
): Promise<PaymentSnapshot> {
  return snapshot && payment?.status === 'pending'
    ? {...snapshot, payable: payment.payable, pendingPayment: payment}
    : fetchSnapshot(context);
}

/** Returns false if the operator has to choose. */
async function selectSoleReader({dispatch, eventId}: RequestContext) {
  const {items} = await readQuery(
    dispatch(endpoints.listReaders.initiate({eventId}, UNCACHED)),
  );
  const [reader] = items;
  if (!reader || items.length > 1) {
    return false;
  }
  const body = {readerId: reader.id};
  await dispatch(
    endpoints.selectReader.initiate({eventId, body}, UNTRACKED),
  ).unwrap();
  return true;
}

async function startPayment(
  context: RequestContext,
  request: PaymentIntentRequest,
  idempotencyKey: string,
): Promise<PaymentIntent> {
  const {orderId, exchangeId} = context.target;
  const thunk = endpoints.createPaymentIntent.initiate(
    {
      orderId,
      'idempotency-key': idempotencyKey,
      paymentIntentRequest: {...request, exchangeId},
    },
    UNTRACKED,
  );
  try {
    return await context.dispatch(thunk).unwrap();
  } catch (error) {
    const needsReader = getProblem(error)?.code === 'reader_required';
    if (needsReader && (await selectSoleReader(context))) {
      return context.dispatch(thunk).unwrap();
    }
    throw error;
  }
}

// Repeating a cancellation is harmless, so each one gets a new key.

async function cancelPendingPayment(
  context: RequestContext,
  snapshot: PaymentSnapshot | null,
): Promise<PaymentIntent | null> {
  // A payment whose creation got no answer is known only to the server.
  const payment =
    snapshot?.pendingPayment ?? (await fetchSnapshot(context)).pendingPayment;
  if (!payment) {
    return null;
  }
  const args = {paymentId: payment.id, 'idempotency-key': createUuid()};
  return context
    .dispatch(endpoints.cancelPaymentIntent.initiate(args, UNTRACKED))
    .unwrap();
}

async function cancelTarget({dispatch, target}: RequestContext) {
  const {orderId, exchangeId} = target;
  const headers = {'idempotency-key': createUuid()};
  if (exchangeId) {
    await dispatch(
      endpoints.cancelExchange.initiate({exchangeId, ...headers}, UNTRACKED),
    ).unwrap();
  } else {
    await dispatch(
      endpoints.cancelOrder.initiate({orderId, ...headers}, UNTRACKED),
    ).unwrap();
  }
}

function sendCommand(
  context: RequestContext,
  snapshot: PaymentSnapshot | null,
  command: PaymentCommand,
): Promise<PaymentIntent | null> {
  switch (command.type) {
    case 'start':
      return startPayment(context, command.request, command.idempotencyKey);
    case 'confirm': {
      const args = {
        paymentId: command.paymentId,
        'idempotency-key': command.idempotencyKey,
        confirmationRequest: {cardToken: command.cardToken},
      };
      return context
        .dispatch(endpoints.confirmPaymentIntent.initiate(args, UNTRACKED))
        .unwrap();
    }
    case 'cancel':
      return cancelPendingPayment(context, snapshot);
  }
}

async function runCommand(
  context: RequestContext,
  snapshot: PaymentSnapshot | null,
  command: PaymentCommand,
): Promise<SnapshotResult> {
  let payment = null;
  let refusal = null;
  try {
    payment = await sendCommand(context, snapshot, command);
  } catch (error) {
    refusal = getRefusal(error);
    if (!refusal) {
      throw error;
    }
  }
  // The order's state takes precedence over a refusal: `order_already_paid` leads to the receipt.
  return {
    snapshot: await updateSnapshot(context, snapshot, payment),
    answer: {idempotencyKey: command.idempotencyKey, refusal},
  };
}

/**
 * Sends the operator's request, if there is one, and reads the resulting state.
 * Rejects when that state is unknown; calling it again with `state` is safe.
 */
export async function synchronizePayment(
  context: RequestContext,
  state: PaymentState,
): Promise<SnapshotResult> {
  const {snapshot, command, isLeaving} = state;
  if (command) {
    return runCommand(context, snapshot, command);
  }

  let payment = null;
  if (isLeaving && isCancelledOnLeave(state)) {
    await cancelTarget(context);
  } else if (isLeaving) {
    payment = await cancelPendingPayment(context, snapshot);
  } else if (snapshot?.pendingPayment) {
    payment = await fetchPayment(context, snapshot.pendingPayment.id);
  }
  return {snapshot: await updateSnapshot(context, snapshot, payment)};
}
