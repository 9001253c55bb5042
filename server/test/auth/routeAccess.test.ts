import {randomUUID} from 'node:crypto';
import Fastify from 'fastify';
import {beforeAll, describe, expect, test} from 'vitest';
import openApi from '../../openapi.json';
import {registerAuthorization} from '../../src/plugins/authorization.ts';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {createImporter, ONLINE_SALES} from '../support/imports.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

const ADMINS = ['full_admin'];
const REPORT_READERS = ['operations', ...ADMINS];
const APPROVERS = ['supervisor', ...REPORT_READERS];
const SELLERS = ['box_office', ...APPROVERS];
const ALL_ROLES = ['ticket_taker', ...SELLERS];
const EXCHANGERS = ['box_office', 'supervisor', ...ADMINS];

// Written out apart from the routes, so that a wrong permission on a route fails here.
const PUBLIC = 'getHealth getReadiness requestSignInCode signIn downloadExport';
const SIGNED_IN =
  'signOut getCurrentUser listMemberships getPasswordStatus changePassword';
const OPERATIONS_BY_ROLES = [
  [
    ALL_ROLES,
    `listEvents getEvent searchOrders searchTickets getOrder listOrderHistory checkInTicket
     getCheckInCounts`,
  ],
  [
    SELLERS,
    `listTicketTypes listGuests listSessions getQuote createOrder cancelOrder sendReceiptEmail
     sendWaiverEmail listReaders selectReader createPaymentIntent getPaymentIntent
     confirmPaymentIntent cancelPaymentIntent getVoucher getOrderRefunds createRefund
     getRefundQuote getRefund sendVoucherEmail listOrderExchanges getExchange`,
  ],
  [EXCHANGERS, 'getExchangeQuote createExchange cancelExchange'],
  [
    APPROVERS,
    'undoCheckIn listRefunds getApprovalCount approveRefund denyRefund retryRefund',
  ],
  [
    REPORT_READERS,
    `getSummary listEventSettings createExportLink getSalesReport listAuditEntries
     listAuditOperators getVoucherBalance listIssuedVouchers getVoucherLedger`,
  ],
];

const hasName = (names, operationId) =>
  names.split(/\s+/).includes(operationId);

/** An operation that no list names is for the Full Admin alone. */
function getAllowedRoles(operationId) {
  const entry = OPERATIONS_BY_ROLES.find(([, names]) =>
    hasName(names, operationId),
  );
  return entry?.[0] ?? ADMINS;
}

const protectedOperations = Object.entries(openApi.paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, {operationId}]) => ({
      operationId,
      method,
      path,
    })),
  )
  .filter(({operationId}) => !hasName(PUBLIC, operationId));

const roleOperations = protectedOperations.filter(
  ({operationId}) => !hasName(SIGNED_IN, operationId),
);

let office;
let outsider;
let resourceIds;
const clientsByRole = {};

beforeAll(async () => {
  office = await createBoxOffice(server);
  outsider = (await createBoxOffice(server)).client;
  for (const role of ALL_ROLES) {
    clientsByRole[role] = await office.signInAs(role);
  }
  const order = await office.sellTickets({quantity: 2});
  const refund = await expectSuccess(
    office.client.post(`/orders/${order.id}/refunds`, {
      destination: 'voucher',
      amountCents: 100,
      reason: 'Goodwill',
    }),
  );
  const exchange = await expectSuccess(
    office.client.post(`/tickets/${order.tickets[0].id}/exchanges`, {
      ticketTypeId: await office.addTicketType({name: 'Evening Pass'}),
      expectedDifferenceCents: 0,
    }),
  );
  resourceIds = {
    organizationId: office.orgId,
    eventId: office.eventId,
    orderId: order.id,
    ticketId: order.tickets[1].id,
    paymentId: order.billing.payments[0].id,
    refundId: refund.id,
    exchangeId: exchange.id,
    voucherId: (await office.addVoucher(500)).id,
  };
});

/** Access is decided before validation, so the request needs no body. */
async function sendRequest(client, {method, path}) {
  const ids = {...resourceIds};
  if (path.includes('{importId}')) {
    ids.importId = (
      await createImporter(server, office).uploadFile(ONLINE_SALES)
    ).id;
  }
  const url = path.replace(/{(\w+)}/g, (_, name) => ids[name] ?? randomUUID());
  return client.sendRequest(method, url);
}

function getOwnerParameter({path}) {
  return path.match(/{(\w+)}/)[1];
}

test.each(protectedOperations)(
  '$operationId requires sign-in',
  async operation => {
    const {body} = await sendRequest(server.createClient(), operation);

    expect(body.code).toBe('unauthenticated');
  },
);

describe.each(roleOperations)('$operationId', operation => {
  const allowedRoles = getAllowedRoles(operation.operationId);
  const refusedRoles = ALL_ROLES.filter(role => !allowedRoles.includes(role));

  test.each(allowedRoles)('is open to %s', async role => {
    const {status, body} = await sendRequest(clientsByRole[role], operation);

    expect([401, 403, 500]).not.toContain(status);
    expect(body.field).not.toBe(getOwnerParameter(operation));
  });

  test.each(refusedRoles)('is refused to %s', async role => {
    const {body} = await sendRequest(clientsByRole[role], operation);

    expect(body.code).toBe('not_permitted');
  });

  test("is not found by another organization's Full Admin", async () => {
    const {body} = await sendRequest(outsider, operation);

    expect(body).toMatchObject({
      status: 404,
      field: getOwnerParameter(operation),
    });
  });
});

describe('registering a route fails', () => {
  function registerRoute(url, config) {
    const app = Fastify();
    registerAuthorization(app, server.pool);
    app.get(url, {config}, async () => ({}));
  }

  test('when it declares no permission', () => {
    expect(() => registerRoute('/events/:eventId', {})).toThrow(
      'config.access',
    );
  });

  test('when its permission has no organization to be checked in', () => {
    expect(() => registerRoute('/totals', {access: 'sell'})).toThrow(
      'owner query',
    );
  });
});
