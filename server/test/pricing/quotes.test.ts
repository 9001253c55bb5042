import {describe, expect, test} from 'vitest';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();
const FAN10 = {code: 'FAN10', kind: 'percent', value: 10};

async function getQuote({client, eventId, ticketTypeId}, fields = {}) {
  const {body} = await client.post(`/events/${eventId}/quotes`, {
    lines: [{ticketTypeId, quantity: 1}],
    ...fields,
  });
  return body;
}

describe('POST /events/{id}/quotes', () => {
  test("applies the event's fees and tax", async () => {
    const office = await createBoxOffice(server, {
      event: {
        serviceFeeCents: 200,
        processingFeePct: 0.029,
        taxMode: 'additive',
        taxRate: 0.08875,
      },
    });

    expect(await getQuote(office)).toMatchObject({
      subtotalCents: 5000,
      feesCents: 345,
      taxCents: 474,
      totalCents: 5819,
    });
  });

  test('charges no fee that is switched off', async () => {
    const office = await createBoxOffice(server, {
      event: {serviceFeeCents: 200, processingFeePct: 0.03},
    });
    await server.query(
      'UPDATE events SET charge_service_fee = false, charge_processing_fee = false WHERE id = $1',
      [office.eventId],
    );

    expect((await getQuote(office)).totalCents).toBe(5000);
  });

  test('reads a promo code in any case, with spaces and hyphens', async () => {
    const office = await createBoxOffice(server);
    await office.addPromoCode(FAN10);

    expect(await getQuote(office, {promoCode: ' fan-10 '})).toMatchObject({
      discountCents: 500,
      promo: FAN10,
    });
  });

  test.each([
    ['promo_unknown', {code: 'OTHER'}, {}],
    ['promo_expired', {expiresAt: new Date(0)}, {}],
    ['promo_used_up', {usesLeft: 0}, {}],
    ['promo_not_accepted', {}, {acceptPromos: false}],
  ])('refuses a promo code with %s', async (code, promoFields, event) => {
    const office = await createBoxOffice(server, {event});
    await office.addPromoCode({...FAN10, ...promoFields});

    expect(await getQuote(office, {promoCode: 'FAN10'})).toMatchObject({
      status: 422,
      code,
      field: 'promoCode',
    });
  });

  test.each([0, 21, 1.5, '2'])('refuses the quantity %j', async quantity => {
    const office = await createBoxOffice(server);
    const lines = [{ticketTypeId: office.ticketTypeId, quantity}];

    expect(await getQuote(office, {lines})).toMatchObject({
      status: 400,
      field: 'lines.0.quantity',
    });
  });

  test('refuses two lines of one ticket type', async () => {
    const office = await createBoxOffice(server);
    const line = {ticketTypeId: office.ticketTypeId, quantity: 20};

    expect(await getQuote(office, {lines: [line, line]})).toMatchObject({
      status: 400,
      field: 'lines.1.ticketTypeId',
    });
  });

  test("refuses another event's ticket type", async () => {
    const office = await createBoxOffice(server);
    const {ticketTypeId} = await createBoxOffice(server);

    expect(await getQuote({...office, ticketTypeId})).toMatchObject({
      code: 'ticket_type_unavailable',
      ticketTypeId,
    });
  });

  test('refuses a total that no processor would charge', async () => {
    const office = await createBoxOffice(server, {
      ticketType: {priceCents: 99_999_999},
    });
    const lines = [{ticketTypeId: office.ticketTypeId, quantity: 2}];

    expect((await getQuote(office, {lines})).code).toBe('amount_too_large');
  });
});
