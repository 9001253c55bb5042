import type {EventDefinition} from '../../server/dev/scenarios/schemas.ts';

const HOUR_MS = 3_600_000;

function createGuest(name: string, ticketTypeNames: string[]) {
  return {
    name,
    photoUrl: `/dev/portraits/${encodeURIComponent(name)}.png`,
    ticketTypeNames,
  };
}

function createSession(title: string, hoursFromNow: number) {
  const startMs = (Math.floor(Date.now() / HOUR_MS) + hoursFromNow) * HOUR_MS;
  return {
    title,
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + 1.5 * HOUR_MS).toISOString(),
    ticketTypeNames: ['Weekend Pass', 'Saturday Pass', 'VIP All Access'],
  };
}

/** A small event with every kind of ticket type, and a session that is running now. */
export function defineConvention(
  overrides: EventDefinition = {},
): EventDefinition {
  return {
    name: 'Nova Comic Con',
    serviceFeeCents: 200,
    taxMode: 'additive',
    taxRate: 0.1,
    promoCodes: [{code: 'FAN10', kind: 'percent', value: 10}],
    ticketTypes: [
      {
        name: 'Weekend Pass',
        priceCents: 12000,
        stock: 412,
        requiresHolder: true,
      },
      {name: 'Saturday Pass', priceCents: 6000, stock: 1208},
      {
        name: 'Photo Op: Mara Quill',
        category: 'Photo ops',
        priceCents: 6500,
        stock: 6,
      },
      {
        name: 'Stunt Workshop',
        category: 'Workshops',
        priceCents: 4500,
        stock: 32,
        waiverUrl: 'https://example.com/waiver',
      },
      {name: 'VIP All Access', priceCents: 39500, stock: 0},
      {name: 'Kids Day Pass', priceCents: 1500},
      {
        name: 'Autograph: Mara Quill',
        category: 'Autographs',
        priceCents: 4000,
        stock: 88,
      },
      {
        name: 'Photo Op: Theo Vance',
        category: 'Photo ops',
        priceCents: 5500,
        stock: 47,
      },
    ],
    guests: [
      createGuest('Mara Quill', [
        'Photo Op: Mara Quill',
        'Autograph: Mara Quill',
        'VIP All Access',
      ]),
      createGuest('Theo Vance', ['Photo Op: Theo Vance', 'VIP All Access']),
      createGuest('Ines Okoro', ['VIP All Access']),
      createGuest('Jun Halloway', ['VIP All Access']),
      createGuest('Wren Castell', []),
      {name: 'Pia Sandoval', ticketTypeNames: ['VIP All Access']},
    ],
    sessions: [
      createSession('Opening Ceremony', 0),
      createSession('Starfall Cast Reunion', 2),
      createSession('Stage Combat for Beginners', 4),
      createSession('Cosplay Championship', 6),
      createSession('Inking Masterclass', 24),
      createSession('Voice Acting Live', 26),
      createSession('Closing Ceremony', 48),
    ],
    ...overrides,
  };
}

/** The `createSale` definition of three convention tickets, with holders and a promo code. */
export function defineFamilySale(eventOverrides = {}, roles = ['full_admin']) {
  return {
    roles,
    events: [defineConvention(eventOverrides)],
    customerEmail: 'priya@example.com',
    promoCode: 'FAN10',
    lines: [
      {
        name: 'Weekend Pass',
        quantity: 2,
        holders: [{name: 'Priya Raman'}, {name: 'Arjun Raman'}],
      },
      {name: 'Stunt Workshop'},
    ],
  };
}
