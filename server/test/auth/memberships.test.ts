import {describe, expect, test} from 'vitest';
import {insertMembership} from '../../dev/database/insertRows.ts';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

function suspendOrganization(orgId) {
  return server.query(
    `UPDATE organizations SET status = 'suspended' WHERE id = $1`,
    [orgId],
  );
}

describe('GET /memberships', () => {
  test("lists each of the user's organizations", async () => {
    const {client, orgId} = await createBoxOffice(server);
    const {orgId: otherOrgId} = await createBoxOffice(server);
    await insertMembership(
      server.pool,
      client.userId,
      otherOrgId,
      'supervisor',
    );

    const {body} = await client.get('/memberships');

    expect(body.items.map(item => item.organizationId).sort()).toEqual(
      [orgId, otherOrgId].sort(),
    );
  });

  test("gives the role's permissions", async () => {
    const office = await createBoxOffice(server);
    const client = await office.signInAs('ticket_taker');

    const {body} = await client.get('/memberships');

    expect(body.items[0].permissions).toEqual(['check_in']);
  });

  test('leaves out a suspended organization', async () => {
    const {client, orgId} = await createBoxOffice(server);
    await suspendOrganization(orgId);

    expect((await client.get('/memberships')).body.items).toEqual([]);
  });
});

describe('on the next request', () => {
  function listTicketTypes({client, eventId}) {
    return client.get(`/events/${eventId}/ticket-types`);
  }

  test('a suspended organization is refused', async () => {
    const office = await createBoxOffice(server);
    await suspendOrganization(office.orgId);

    const {body} = await listTicketTypes(office);

    expect(body.code).toBe('organization_suspended');
  });

  test('a removed member finds nothing', async () => {
    const office = await createBoxOffice(server);
    await server.query('DELETE FROM memberships WHERE org_id = $1', [
      office.orgId,
    ]);

    expect((await listTicketTypes(office)).status).toBe(404);
  });

  test('a changed role applies', async () => {
    const office = await createBoxOffice(server);
    await server.query(
      `UPDATE memberships SET role = 'ticket_taker' WHERE org_id = $1`,
      [office.orgId],
    );

    expect((await listTicketTypes(office)).status).toBe(403);
  });
});
