import {describe, expect, test} from 'vitest';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';
import {decodeQrImages, useInbox} from './mailFixtures.ts';

const server = useTestServer();
const inbox = useInbox(server);
const customerEmail = 'ana@example.com';

async function sellAndReceive(office, cart = {}) {
  const order = await office.sellTickets({customerEmail, ...cart});
  const [receipt] = await inbox.receiveEmails(customerEmail);
  return {order, receipt};
}

async function resendReceipt({client}, order) {
  const email = 'copy@example.com';
  await expectSuccess(
    client.post(`/orders/${order.id}/receipt-emails`, {email}),
  );
  const [receipt] = await inbox.receiveEmails(email);
  return receipt;
}

describe('tickets', () => {
  test('the QR image checks its ticket in', async () => {
    const office = await createBoxOffice(server);
    const {receipt} = await sellAndReceive(office);

    const [scannedText] = decodeQrImages(receipt);

    expect(await office.scanTicket(scannedText)).toMatchObject({
      result: 'valid',
    });
  });

  test('each ticket has its own QR image', async () => {
    const office = await createBoxOffice(server);

    const {order, receipt} = await sellAndReceive(office, {quantity: 3});

    expect(decodeQrImages(receipt)).toEqual(
      order.tickets.map(ticket => ticket.qrToken),
    );
  });

  test('a refunded ticket has no QR image', async () => {
    const office = await createBoxOffice(server);
    const order = await office.sellTickets({quantity: 2});
    const [refundedTicket, validTicket] = order.tickets;
    await expectSuccess(
      office.client.post(`/orders/${order.id}/refunds`, {
        destination: 'card',
        reason: 'Cannot come',
        ticketIds: [refundedTicket.id],
      }),
    );

    const receipt = await resendReceipt(office, order);

    expect(decodeQrImages(receipt)).toEqual([validTicket.qrToken]);
  });

  test('a large order is split over e-mails that hold each ticket once', async () => {
    const office = await createBoxOffice(server);
    const lines = [
      {ticketTypeId: office.ticketTypeId, quantity: 20},
      {ticketTypeId: await office.addTicketType({name: 'Show'}), quantity: 12},
    ];
    const order = await office.sellTickets({customerEmail, lines});

    const receipts = (await inbox.receiveEmails()).toReversed();

    expect(receipts).toMatchObject([
      {subject: expect.stringContaining('tickets 1–30 of 32')},
      {subject: expect.stringContaining('tickets 31–32 of 32')},
    ]);
    expect(receipts.flatMap(decodeQrImages)).toEqual(
      order.tickets.map(ticket => ticket.qrToken),
    );
  });

  test('an automatically checked-in ticket is marked', async () => {
    const office = await createBoxOffice(server, {event: {autoCheckin: true}});

    const {receipt} = await sellAndReceive(office);

    expect(receipt.html).toContain('Checked in');
  });
});

describe('amounts', () => {
  test('lists the lines, discount, fee, tax, total and card', async () => {
    const office = await createBoxOffice(server, {
      event: {serviceFeeCents: 200, taxMode: 'additive', taxRate: 0.1},
    });
    await office.addPromoCode({code: 'FAN10', kind: 'percent', value: 10});

    const {receipt} = await sellAndReceive(office, {
      quantity: 2,
      promoCode: 'FAN10',
    });

    expect(receipt.text).toContain(
      [
        '2 × Day Pass: $100.00',
        'Subtotal: $100.00',
        'Promo FAN10: −$10.00',
        'Service fee: $4.00',
        'Tax (10%): $9.40',
        'Total: $103.40',
        'Paid by Visa •••• 4242: $103.40',
      ].join('\n'),
    );
  });

  test('shows inclusive tax below the total', async () => {
    const office = await createBoxOffice(server, {
      event: {taxMode: 'inclusive', taxRate: 0.1},
      ticketType: {priceCents: 5500},
    });

    const {receipt} = await sellAndReceive(office);

    expect(receipt.text).toContain(
      'Subtotal: $55.00\nTotal: $55.00\nIncludes tax (10%): $5.00',
    );
  });

  test("uses the organization's currency", async () => {
    const office = await createBoxOffice(server);
    await server.query(
      `UPDATE organizations SET currency = 'EUR' WHERE id = $1`,
      [office.orgId],
    );

    const {receipt} = await sellAndReceive(office);

    expect(receipt.text).toContain('Total: €50.00');
  });

  test('lists a voucher payment without its code', async () => {
    const office = await createBoxOffice(server);
    const {code} = await office.addVoucher(8000);
    const order = await office.createOrder({customerEmail});
    await office.payOrder(order.id, {method: 'voucher', voucherCode: code});

    const [receipt] = await inbox.receiveEmails();

    expect(receipt.text).toContain('Paid by voucher: $50.00');
    expect(receipt.text + receipt.html).not.toContain(code);
  });

  test('lists an exchange apart from the original purchase', async () => {
    const office = await createBoxOffice(server);
    const ticketTypeId = await office.addTicketType({
      name: 'Evening Pass',
      priceCents: 2000,
    });
    const order = await office.sellTickets();
    await expectSuccess(
      office.client.post(`/tickets/${order.tickets[0].id}/exchanges`, {
        ticketTypeId,
        expectedDifferenceCents: -3000,
      }),
    );

    const {text} = await resendReceipt(office, order);

    expect(text).toContain('Receipt\n1 × Day Pass: $50.00\nSubtotal: $50.00');
    expect(text).toContain('Exchange credit to card: −$30.00');
  });
});

test("shows the time of sale in the event's time zone", async () => {
  const office = await createBoxOffice(server, {
    event: {timezone: 'America/Los_Angeles'},
  });
  const order = await office.sellTickets();
  await server.query(
    `UPDATE orders SET paid_at = '2027-07-11T06:30Z' WHERE id = $1`,
    [order.id],
  );

  const receipt = await resendReceipt(office, order);

  expect(receipt.text).toMatch(/Jul 10, 2027, 11:30\sPM PDT/);
});

describe("users' text", () => {
  test('a holder named <b>x</b> stays text', async () => {
    const office = await createBoxOffice(server);

    const {receipt} = await sellAndReceive(office, {
      holders: [{name: '<b>x</b>'}],
    });

    expect(receipt.html).toContain('&lt;b&gt;x&lt;/b&gt;');
    expect(receipt.html).not.toContain('<b>');
    expect(receipt.text).toContain('Day Pass, <b>x</b>');
  });

  test('a line break in the event name adds no header', async () => {
    const office = await createBoxOffice(server, {
      event: {name: 'Expo\r\nBcc: eve@example.com'},
    });

    const {receipt} = await sellAndReceive(office);

    expect(receipt.to).toEqual([customerEmail]);
    expect(receipt.subject).toContain('Expo Bcc: eve@example.com (order');
  });
});

test('an SMTP outage neither fails the sale nor loses its receipt', async () => {
  const office = await createBoxOffice(server);
  await inbox.stop();
  const order = await office.sellTickets({customerEmail});
  expect(await inbox.receiveEmails()).toEqual([]);

  await inbox.restart();
  await server.runJobs('send_receipt');

  expect(await inbox.receiveEmails()).toMatchObject([
    {to: [customerEmail], subject: expect.stringContaining(order.number)},
  ]);
});
