import {describe, expect, test} from 'vitest';
import {enqueueJob} from '../../src/jobs/enqueueJob.ts';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';
import {useInbox} from './mailFixtures.ts';

const server = useTestServer();
const inbox = useInbox(server);
const customerEmail = 'ana@example.com';

function refundInFull({client}, order, destination) {
  return expectSuccess(
    client.post(`/orders/${order.id}/refunds`, {
      destination,
      reason: 'Cannot come',
    }),
  );
}

async function receiveBySubject(pattern) {
  const messages = await inbox.receiveEmails();
  return messages.filter(({subject}) => pattern.test(subject));
}

describe('waiver', () => {
  const waiverUrl = 'https://example.com/waiver?event=1&lang=en';
  const createOffice = () => createBoxOffice(server, {ticketType: {waiverUrl}});
  const receiveWaivers = () => receiveBySubject(/^Waiver/);

  test("goes to the holder's address", async () => {
    const office = await createOffice();

    await office.sellTickets({
      customerEmail,
      holders: [{name: 'Leo', email: 'leo@example.com'}],
    });

    expect(await receiveWaivers()).toMatchObject([{to: ['leo@example.com']}]);
  });

  test('goes to the customer when the holder has no address', async () => {
    const office = await createOffice();

    await office.sellTickets({customerEmail, holders: [{name: 'Leo'}]});

    expect(await receiveWaivers()).toMatchObject([{to: [customerEmail]}]);
  });

  test("contains the ticket type's link", async () => {
    const office = await createOffice();

    await office.sellTickets({customerEmail});

    const [waiver] = await receiveWaivers();
    expect(waiver.text).toContain(waiverUrl);
    expect(waiver.html).toContain('href="https://example.com/waiver?event');
  });

  test('is dropped when the ticket is refunded before delivery', async () => {
    const office = await createOffice();

    await refundInFull(
      office,
      await office.sellTickets({customerEmail}),
      'card',
    );

    expect(await receiveWaivers()).toEqual([]);
  });
});

test("a voucher refund e-mails the voucher's code and balance", async () => {
  const office = await createBoxOffice(server);
  const order = await office.sellTickets({customerEmail});

  const {voucherCode} = await refundInFull(office, order, 'voucher');

  const [voucher] = await receiveBySubject(/voucher/);
  expect(voucher.to).toEqual([customerEmail]);
  expect(voucher.text).toContain(
    `Balance: $50.00\nVoucher code: ${voucherCode}`,
  );
  expect(voucher.html).toContain(voucherCode);
});

test('the code in the HTML part of the sign-in e-mail signs in', async () => {
  const {email} = (await createBoxOffice(server)).client;
  const client = server.createClient();
  await client.post('/auth/sign-in-codes', {email});
  const [message] = await inbox.receiveEmails(email);
  const [, signInCode] = message.html.match(/>(\d{6})</);

  const {body} = await client.post('/auth/sign-in', {email, signInCode});

  expect(body.token).toEqual(expect.any(String));
});

describe('invitation', () => {
  function enqueueInvitation({orgId}, email) {
    return enqueueJob(server.pool, 'send_invitation', {
      orgId,
      email,
      invitedBy: 'boss@example.com',
    });
  }

  test('names the organization, the role and the address to sign in with', async () => {
    const office = await createBoxOffice(server);
    const {email} = await office.signInAs('ticket_taker');

    await enqueueInvitation(office, email);

    const [invitation] = await inbox.receiveEmails(email);
    expect(invitation.subject).toBe('Join Test Events on Foyer');
    expect(invitation.text).toContain('Your role: Ticket Taker');
    expect(invitation.text).toContain(`enter ${email}`);
  });

  test('is dropped when the address has no membership at delivery', async () => {
    await enqueueInvitation(
      await createBoxOffice(server),
      'removed@example.com',
    );

    expect(await inbox.receiveEmails()).toEqual([]);
  });
});
