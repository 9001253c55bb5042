import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {runMaintenance} from '../../src/jobs/maintenance.ts';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

async function sellTicket(cart?) {
  const office = await createBoxOffice(server);
  const order = await office.sellTickets(cart);
  return {office, order, ticket: order.tickets[0]};
}

function postCheckIn(office, body, eventId = office.eventId) {
  return office.client.post(`/events/${eventId}/check-ins`, {
    scanId: randomUUID(),
    ...body,
  });
}

describe('POST /events/{id}/check-ins', () => {
  test('admits a valid ticket and names its holder', async () => {
    const {office, ticket} = await sellTicket({holders: [{name: 'Ana Ruiz'}]});

    expect(await office.scanTicket(ticket.qrToken)).toMatchObject({
      result: 'valid',
      ticket: {id: ticket.id, holderName: 'Ana Ruiz'},
    });
  });

  test('reports the time and operator of the first scan on a second scan', async () => {
    const {office, ticket} = await sellTicket();
    const firstScan = await office.scanTicket(ticket.qrToken);

    expect(await office.scanTicket(ticket.qrToken)).toMatchObject({
      result: 'already_checked_in',
      checkedInAt: firstScan.checkedInAt,
      checkedInBy: office.client.email,
    });
  });

  test('replays the first result for a repeated scanId', async () => {
    const {office, ticket} = await sellTicket();
    const firstScan = await office.scanTicket(ticket.qrToken, 'scan-1');

    expect(await office.scanTicket(ticket.qrToken, 'scan-1')).toEqual(
      firstScan,
    );
  });

  test('does not admit another ticket on the result of a used scanId', async () => {
    const {office, order} = await sellTicket({quantity: 2});
    await office.scanTicket(order.tickets[0].qrToken, 'scan-1');
    await office.scanTicket(order.tickets[1].qrToken, 'scan-1');

    const {tickets} = await office.getOrder(order.id);

    expect(tickets[1].status).toBe('valid');
  });

  test('admits once when ten devices scan one ticket at the same time', async () => {
    const {office, order, ticket} = await sellTicket();

    const scans = await Promise.all(
      Array.from({length: 10}, () => office.scanTicket(ticket.qrToken)),
    );

    const actions = await office.listAuditActions(order.id);
    expect(scans.filter(scan => scan.result === 'valid')).toHaveLength(1);
    expect(actions.filter(action => action === 'checkin')).toHaveLength(1);
  });

  test('gives not_found for other text, then admits a valid token', async () => {
    const {office, ticket} = await sellTicket();

    expect((await office.scanTicket('hello')).result).toBe('not_found');
    expect((await office.scanTicket(ticket.qrToken)).result).toBe('valid');
  });

  test('ignores the line break that a hardware scanner appends', async () => {
    const {office, ticket} = await sellTicket();

    expect((await office.scanTicket(`${ticket.qrToken}\r\n`)).result).toBe(
      'valid',
    );
  });

  test("gives wrong_event for a ticket of the organization's other event", async () => {
    const {office, ticket} = await sellTicket();
    const otherEventId = await office.addEvent({name: 'Autumn Expo'});

    const {body} = await postCheckIn(
      office,
      {qrToken: ticket.qrToken},
      otherEventId,
    );

    expect(body.result).toBe('wrong_event');
  });

  test("reveals nothing of another organization's ticket", async () => {
    const {ticket} = await sellTicket();
    const otherOffice = await createBoxOffice(server);

    expect(await otherOffice.scanTicket(ticket.qrToken)).toMatchObject({
      result: 'not_found',
      ticket: null,
    });
  });

  test('admits a ticket by id', async () => {
    const {office, ticket} = await sellTicket();

    const {body} = await postCheckIn(office, {ticketId: ticket.id});

    expect(body.result).toBe('valid');
  });

  test('refuses a request with neither qrToken nor ticketId', async () => {
    const office = await createBoxOffice(server);

    const {body} = await postCheckIn(office, {});

    expect(body).toMatchObject({status: 400, field: 'qrToken'});
  });
});

describe('DELETE /tickets/{id}/check-in', () => {
  test('lets the ticket be admitted again', async () => {
    const {office, ticket} = await sellTicket();
    await office.scanTicket(ticket.qrToken);

    await office.client.delete(`/tickets/${ticket.id}/check-in`);

    expect((await office.scanTicket(ticket.qrToken)).result).toBe('valid');
  });

  test('writes an audit entry', async () => {
    const {office, order, ticket} = await sellTicket();
    await office.scanTicket(ticket.qrToken);

    await office.client.delete(`/tickets/${ticket.id}/check-in`);

    expect(await office.listAuditActions(order.id)).toContain('checkin_undo');
  });

  test('refuses a ticket that is not checked in', async () => {
    const {office, ticket} = await sellTicket();

    const {body} = await office.client.delete(`/tickets/${ticket.id}/check-in`);

    expect(body.code).toBe('ticket_not_checked_in');
  });
});

describe('GET /events/{id}/check-in-counts', () => {
  async function getCounts({client, eventId}) {
    return (await client.get(`/events/${eventId}/check-in-counts`)).body;
  }

  test('counts checked-in tickets among all tickets', async () => {
    const {office, ticket} = await sellTicket({quantity: 3});
    await office.scanTicket(ticket.qrToken);

    expect(await getCounts(office)).toEqual({
      ticketCount: 3,
      checkedInCount: 1,
    });
  });

  test('is unchanged when maintenance merges the stored changes', async () => {
    const {office, ticket} = await sellTicket({quantity: 3});
    await office.scanTicket(ticket.qrToken);

    await runMaintenance(server.context);

    expect(await getCounts(office)).toEqual({
      ticketCount: 3,
      checkedInCount: 1,
    });
  });
});
