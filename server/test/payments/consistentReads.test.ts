import {describe, expect, test} from 'vitest';
import {getOrder} from '../../src/modules/orders/getOrder.ts';
import {getPaymentIntent} from '../../src/modules/payments/getPaymentIntent.ts';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

/** Returns a waiting payment, and a `db` after whose first statement it succeeds. */
async function createRacingPayment() {
  const office = await createBoxOffice(server);
  office.merchant.configureNext({readerOutcome: 'wait'});
  const payment = await office.payOrder((await office.createOrder()).id);
  office.merchant.approvePayment(payment.id);
  const db = {
    async query(statement) {
      const result = await server.pool.query(statement);
      await office.getPayment(payment.id);
      return result;
    },
  };
  return {payment, db};
}

describe('when a payment succeeds during a read', () => {
  test('the payment is not pending beside a paid order', async () => {
    const {payment, db} = await createRacingPayment();

    const {status, payable} = await getPaymentIntent(db, payment.id, '');

    expect([status, payable.status]).not.toEqual(['pending', 'paid']);
  });

  test('the order is not pending with nothing due', async () => {
    const {payment, db} = await createRacingPayment();

    const {status, billing} = await getOrder(db, 'box_office', payment.orderId);

    expect([status, billing.amountDueCents]).not.toEqual(['pending', 0]);
  });
});
