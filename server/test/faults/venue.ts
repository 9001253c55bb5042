import {insertMembership, insertUser} from '../../dev/database/insertRows.ts';
import {createScenario} from '../../dev/scenarios/createScenario.ts';
import {getMerchant} from '../../dev/scenarios/merchants.ts';
import {createAuthSession} from '../../src/modules/auth/authSessions.ts';

const DEVICE_COUNT = 50;

export const PROMO_CODE = 'TENOFF';

const EVENTS = [
  {
    psp: 'stripe',
    serviceFeeCents: 175,
    taxMode: 'additive',
    taxRate: 0.08875,
    refundNeedsApproval: true,
  },
  {psp: 'square', taxMode: 'inclusive', taxRate: 0.2, autoCheckin: true},
  {psp: 'paypal', processingFeePct: 0.029},
];

function buildCatalog({limitedStock, promoUseCount}) {
  return {
    ticketTypes: [
      {name: 'Day Pass', priceCents: 5000},
      {name: 'Child', priceCents: 1999},
      {name: 'Infant', priceCents: 0},
      {name: 'VIP', priceCents: 12000, stock: limitedStock},
      {
        name: 'Workshop',
        priceCents: 7000,
        requiresHolder: true,
        waiverUrl: 'https://example.com/waiver',
      },
    ],
    promoCodes: [
      {code: PROMO_CODE, kind: 'percent', value: 10, usesLeft: promoUseCount},
    ],
  };
}

async function signIn(pool, orgId, email, role) {
  const userId = await insertUser(pool, email);
  await insertMembership(pool, userId, orgId, role);
  return createAuthSession(pool, userId);
}

/**
 * One organization with an event at each processor, and an assignment for each device.
 * The limited tier and the promo code run out during `operationCount` operations.
 */
export async function createVenue(context, operationCount) {
  const {pool, fakes} = context;
  const promoUseCount = Math.ceil(operationCount / 120);
  const catalog = buildCatalog({
    limitedStock: Math.ceil(operationCount / 30),
    promoUseCount,
  });
  const readerLabels = Array.from({length: DEVICE_COUNT}, (_, i) => `${i}`);
  const scenario = await createScenario(context, {
    readerLabels,
    roles: [],
    settings: {readerDelayMs: 300},
    voucherAmountsCents: [2500, 10000, 50000],
    events: EVENTS.map(event => ({...event, ...catalog})),
  });
  const {organizationId, voucherCodes} = scenario;

  const events = scenario.events.map(({id, psp, ticketTypeIds}) => ({
    id,
    merchant: getMerchant(fakes, organizationId, psp),
    ticketTypeIds: Object.values(ticketTypeIds),
    paidOrderIds: [],
  }));

  const assignments = [];
  for (let index = 0; index < DEVICE_COUNT; index++) {
    const event = events[index % events.length];
    const role = index % 4 === 0 ? 'supervisor' : 'box_office';
    const email = `operator-${index}@example.com`;
    assignments.push({
      event,
      role,
      voucherCodes,
      readerId: event.merchant.readers[index].id,
      token: await signIn(pool, organizationId, email, role),
    });
  }
  return {assignments, promoUseCount};
}
