import {randomUUID} from 'node:crypto';
import {insertGuest, insertSession} from '../../dev/database/insertRows.ts';
import {createFakeCardToken} from '../../dev/processors/fakeCardToken.ts';
import {hashSecret} from '../../src/modules/auth/secretHashing.ts';
import {addAfterSaleSteps} from '../support/afterSale.ts';
import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';
import {createImporter, ONLINE_SALES} from '../support/imports.ts';
import {resolveSchema} from './openApi.ts';

// A valid request is built from its schema. The tables below supply, by field
// name, the values that a schema cannot: constants, or functions of a new box
// office. `undefined` leaves an optional field out.

const PASSWORD = 'a long enough password';
const PASSWORD_HASH = await hashSecret(PASSWORD);

const getId = async resourcePromise => (await resourcePromise).id;

const sellTicket = async office =>
  (await office.sellTickets({customerEmail: 'ana@example.com'})).tickets[0];

const createPendingOrder = office => getId(office.createOrder());

const createRefund = async (office, request?, sender?) =>
  getId(office.refundOrder(await getId(office.sellTickets()), request, sender));

const createRequestedRefund = async office =>
  createRefund(office, {}, await office.signInAs('box_office'));

function createFailedRefund(office) {
  office.merchant.configureNext({refundOutcome: 'fail'});
  return createRefund(office);
}

async function checkInTicket(office) {
  const {id, qrToken} = await sellTicket(office);
  await office.scanTicket(qrToken);
  return id;
}

async function setPassword({pool, client}) {
  await pool.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
    client.userId,
    PASSWORD_HASH,
  ]);
  return PASSWORD;
}

const addUnusedTicketType = office =>
  office.addTicketType({name: 'VIP', priceCents: 6000});

const createPreviewedImport = ({importer}) =>
  getId(importer.previewFile(ONLINE_SALES));

const FIELD_VALUES = {
  organizationId: office => office.orgId,
  eventId: office => office.eventId,
  accountId: office => office.processorAccountId,
  processorAccountId: office => office.processorAccountId,
  credentials: office => office.merchant.credentials,
  readerId: office => office.merchant.readers[0].id,
  ticketTypeId: office => office.ticketTypeId,
  ticketTypeIds: office => [office.ticketTypeId],
  orderId: office => getId(office.sellTickets()),
  ticketId: office => getId(sellTicket(office)),
  paymentId: async office =>
    getId(
      office.payOrder(await createPendingOrder(office), {
        method: 'manual_card',
      }),
    ),
  refundId: office => createRefund(office, {destination: 'voucher'}),
  exchangeId: async office =>
    getId(office.exchangeToPrice(await getId(sellTicket(office)), 6000)),
  voucherId: office => getId(office.addVoucher(1000)),
  importId: ({importer}) => getId(importer.uploadFile(ONLINE_SALES)),
  userId: async office => (await office.signInAs('box_office')).userId,
  promoCodeId: office =>
    office.addPromoCode({code: 'OLD', kind: 'fixed', value: 1}),
  guestId: ({pool, eventId}) => insertGuest(pool, eventId, {name: 'Mara'}),
  sessionId: ({pool, eventId}) =>
    insertSession(pool, eventId, {
      title: 'Opening',
      startsAt: new Date('2027-07-10T10:00Z'),
      endsAt: new Date('2027-07-10T11:00Z'),
    }),
  'idempotency-key': () => randomUUID(),
  cardToken: () => createFakeCardToken(),
  email: 'ana@example.com',
  customerEmail: 'ana@example.com',
  timezone: 'America/Los_Angeles',
  code: 'FAN10',
  photoUrl: 'https://example.com/photo.png',
  waiverUrl: 'https://example.com/waiver',
  startsAt: '2027-07-10T10:00',
  endsAt: '2027-07-10T11:00',
  expiresAt: '2037-07-10T11:00',
  from: '2027-07-10',
  to: '2027-07-11',
  expectedTotalCents: 5000,
  cursor: undefined,
  promoCode: undefined,
  signInCode: undefined,
  ticketIds: undefined,
  expectedAmountCents: undefined,
};

const PAYMENT = {orderId: createPendingOrder, exchangeId: undefined};
const EXCHANGE = {
  ticketTypeId: addUnusedTicketType,
  expectedDifferenceCents: 1000,
};

/** An operation whose fields exclude each other has several variants. */
const VARIANTS = {
  signIn: [{email: office => office.client.email, password: setPassword}],
  changePassword: [{currentPassword: setPassword, newPassword: PASSWORD}],
  cancelOrder: [{orderId: createPendingOrder}],
  createPaymentIntent: [
    {...PAYMENT, voucherCode: undefined},
    {
      ...PAYMENT,
      method: 'voucher',
      voucherCode: async office => (await office.addVoucher(1000)).code,
    },
  ],
  checkInTicket: [
    {qrToken: undefined},
    {
      ticketId: undefined,
      qrToken: async office => (await sellTicket(office)).qrToken,
    },
  ],
  undoCheckIn: [{ticketId: checkInTicket}],
  getVoucher: [{code: async office => (await office.addVoucher(1000)).code}],
  createRefund: [{}, {amountCents: undefined}],
  getRefundQuote: [{}, {amountCents: undefined}],
  approveRefund: [{refundId: createRequestedRefund}],
  denyRefund: [{refundId: createRequestedRefund}],
  retryRefund: [{refundId: createFailedRefund}],
  getExchangeQuote: [EXCHANGE],
  createExchange: [EXCHANGE],
  deleteTicketType: [{ticketTypeId: addUnusedTicketType}],
  deleteProcessorAccount: [
    {
      accountId: ({client, orgId, merchant}) =>
        getId(
          expectSuccess(
            client.post(`/organizations/${orgId}/settings/processor-accounts`, {
              name: 'Unused account',
              credentials: merchant.credentials,
            }),
          ),
        ),
    },
  ],
  uploadImport: [{body: ONLINE_SALES}],
  previewImport: [
    {
      columns: {
        orderNumber: 0,
        ticketType: 1,
        holderName: 2,
        holderLastName: null,
        email: 3,
        price: 4,
        barcode: 5,
      },
    },
  ],
  listImportRows: [{importId: createPreviewedImport}],
  commitImport: [{importId: createPreviewedImport}],
  downloadExport: [
    {
      async token({client, eventId}) {
        const {url} = await expectSuccess(
          client.post(`/events/${eventId}/exports`, {dataset: 'orders'}),
        );
        return url.split('token=')[1];
      },
    },
  ],
};

export const listVariants = operationId => VARIANTS[operationId] ?? [{}];

async function buildValue(office, values, name, unresolvedSchema) {
  if (name in values) {
    const value = values[name];
    return typeof value === 'function' ? value(office) : structuredClone(value);
  }
  const schema = resolveSchema(unresolvedSchema);
  if (schema.properties) {
    return buildObject(office, values, schema.properties);
  }
  if (schema.items) {
    return [await buildValue(office, values, '', schema.items)];
  }
  const samples = {string: 'Sample', integer: 1, boolean: false};
  return schema.enum?.[0] ?? samples[schema.type];
}

async function buildObject(office, values, schemasByName) {
  const object = {};
  for (const [name, schema] of Object.entries(schemasByName)) {
    object[name] = await buildValue(office, values, name, schema);
  }
  return object;
}

/** Creates a new organization with whatever `operation` needs to succeed. */
export async function createValidRequest(server, operation, variant) {
  const boxOffice = await createBoxOffice(server, {
    event: {refundNeedsApproval: true},
    ticketType: {waiverUrl: FIELD_VALUES.waiverUrl},
  });
  const office = {
    ...addAfterSaleSteps(server, boxOffice),
    importer: createImporter(server, boxOffice),
    pool: server.pool,
  };
  const values = {...FIELD_VALUES, ...variant};
  return {
    ...(await buildObject(office, values, operation.schemas)),
    token: office.client.token,
  };
}
