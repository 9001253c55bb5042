import {expect, test} from 'vitest';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

test('a payment is reconciled before an older e-mail is sent', async () => {
  const office = await createBoxOffice(server);
  await office.sellTickets({customerEmail: 'ana@example.com'});
  const {id} = await office.createOrder();
  await office.postPayment(id);
  let statusAtDelivery;
  server.context.mailer.use('compile', async (_mail, done) => {
    statusAtDelivery = (await office.getOrder(id)).status;
    done();
  });

  await server.runJobs('reconcile_payment');

  expect(statusAtDelivery).toBe('paid');
});
