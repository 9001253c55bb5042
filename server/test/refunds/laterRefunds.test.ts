import {describe, expect, test} from 'vitest';
import {useAfterSaleServer} from '../support/afterSale.ts';

const {createSale} = useAfterSaleServer();

/** Fails the refund of the first of three tickets. */
async function createFailedRefund() {
  const {office, order, ticket} = await createSale({}, {quantity: 3});
  office.merchant.configureNext({refundOutcome: 'fail'});
  const {id} = await office.refundOrder(order.id, {ticketIds: [ticket.id]});
  const postRetry = (request = {}) =>
    office.postDecision(id, 'retry', {destination: 'card', ...request});
  return {office, order, postRetry};
}

describe('a failed refund with a later refund by amount', () => {
  test('is listed with that amount', async () => {
    const {office, order} = await createFailedRefund();

    await office.refundOrder(order.id, {amountCents: 3000});

    expect(await office.listApprovals()).toMatchObject([
      {failedCents: 5000, laterRefundsCents: 3000},
    ]);
  });

  test.each([undefined, 2000])(
    'is not paid by a retry that confirms %s of 3000 cents',
    async confirmedLaterRefundsCents => {
      const {office, order, postRetry} = await createFailedRefund();
      await office.refundOrder(order.id, {amountCents: 3000});

      const {body} = await postRetry({confirmedLaterRefundsCents});

      expect(body.code).toBe('later_refunds_unconfirmed');
      expect(office.listRefundedAmounts()).toEqual([3000]);
    },
  );

  test('is paid by a retry that confirms it', async () => {
    const {office, order, postRetry} = await createFailedRefund();
    await office.refundOrder(order.id, {amountCents: 3000});

    await postRetry({confirmedLaterRefundsCents: 3000});

    expect(office.listRefundedAmounts()).toEqual([8000]);
  });
});

test('a failed refund by amount needs confirmation once an earlier refund is retried', async () => {
  const {office, order, postRetry} = await createFailedRefund();
  office.merchant.configureNext({refundOutcome: 'fail'});
  const {id} = await office.refundOrder(order.id, {amountCents: 5000});
  await postRetry();

  const {body} = await office.postDecision(id, 'retry', {destination: 'card'});

  expect(body.code).toBe('later_refunds_unconfirmed');
});

describe('a retry needs no confirmation of', () => {
  test("another ticket's refund", async () => {
    const {office, order, postRetry} = await createFailedRefund();
    await office.refundOrder(order.id, {ticketIds: [order.tickets[1].id]});

    expect((await postRetry()).body.status).toBe('processed');
  });

  test('a refund that was paid earlier', async () => {
    const {office, order} = await createSale({}, {quantity: 3});
    await office.refundOrder(order.id, {amountCents: 3000});
    office.merchant.configureNext({refundOutcome: 'fail'});
    const {id} = await office.refundOrder(order.id, {amountCents: 3000});

    const {body} = await office.postDecision(id, 'retry', {
      destination: 'card',
    });

    expect(body.status).toBe('processed');
  });

  test('a later refund that failed', async () => {
    const {office, order, postRetry} = await createFailedRefund();
    office.merchant.configureNext({refundOutcome: 'fail'});
    await office.refundOrder(order.id, {amountCents: 3000});

    expect((await postRetry()).body.status).toBe('processed');
  });
});
