import type {TZDate} from '@date-fns/tz';
import type {EventDefinition} from '../scenarios/schemas.ts';
import {getTimeOfDay} from './demoDay.ts';
import {getPortraitPath} from './portraits.ts';

export const CONVENTION_NAME = 'Nova Comic Con';

const HOLDER = {requiresHolder: true};
const WAIVER = {...HOLDER, waiverUrl: 'https://example.com/nova/waiver'};

/** `stock` is the figure before the day's sales; null is unlimited. */
export function defineTier(
  category: string,
  name: string,
  priceCents: number,
  stock: number | null,
  options: {requiresHolder?: boolean; waiverUrl?: string} = {},
) {
  return {category, name, priceCents, stock, ...options};
}

const TICKET_TYPES = [
  defineTier('Admission', 'Day Pass', 5000, 1400),
  defineTier('Admission', 'Three-Day Pass', 12000, 450, HOLDER),
  defineTier('Photo ops', 'Photo Op: Mara Quill', 6500, 14),
  defineTier('Workshops', 'Stunt Workshop', 4500, 40, WAIVER),
  defineTier('Admission', 'VIP All Access', 39500, 4, HOLDER),
  defineTier('Admission', 'Evening Pass', 2800, null),
  defineTier('Admission', 'Student Day Pass', 3500, 300),
  defineTier('Admission', 'Kids Day Pass (6–12)', 1500, null),
  defineTier('Admission', 'Companion Pass', 0, null, HOLDER),
  defineTier('Photo ops', 'Photo Op: Theo Vance', 6000, 80),
  defineTier('Photo ops', 'Photo Op: Ines Okoro', 5500, 60),
  defineTier('Photo ops', 'Photo Op: Jun Halloway', 4000, 60),
  defineTier('Photo ops', 'Starfall Cast Group Photo', 18000, 5),
  defineTier('Autographs', 'Autograph: Mara Quill', 4000, 100),
  defineTier('Autographs', 'Autograph: Theo Vance', 4000, 100),
  defineTier('Autographs', 'Autograph: Ines Okoro', 3500, 75),
  defineTier('Autographs', 'Autograph: Rafael Sorrel', 3000, null),
  defineTier('Autographs', 'Signed Sketch: Noor Castellan', 9000, 3),
  defineTier('Workshops', 'Inking Masterclass', 5500, 24, HOLDER),
  defineTier('Workshops', 'Foam Armor Build', 7000, 18, WAIVER),
  defineTier('Workshops', 'Voice Acting Lab', 6000, 30),
  defineTier('Shows', 'Cosplay Championship', 2000, 900),
  defineTier('Shows', 'Starfall Live in Concert', 4800, 650),
  defineTier('Shows', 'Midnight Screening', 1200, null),
  defineTier('Shows', 'Breakfast with the Starfall Cast', 14500, 20, HOLDER),
];

const CAST_TIERS = [
  'Starfall Cast Group Photo',
  'Breakfast with the Starfall Cast',
  'VIP All Access',
];

const TIERS_BY_GUEST = {
  'Mara Quill': [
    'Photo Op: Mara Quill',
    'Autograph: Mara Quill',
    ...CAST_TIERS,
  ],
  'Theo Vance': [
    'Photo Op: Theo Vance',
    'Autograph: Theo Vance',
    ...CAST_TIERS,
  ],
  'Ines Okoro': [
    'Photo Op: Ines Okoro',
    'Autograph: Ines Okoro',
    ...CAST_TIERS,
  ],
  'Jun Halloway': ['Photo Op: Jun Halloway', 'Stunt Workshop'],
  'Rafael Sorrel': ['Autograph: Rafael Sorrel', 'Voice Acting Lab'],
  'Noor Castellan': ['Signed Sketch: Noor Castellan', 'Inking Masterclass'],
  'Bex Lindqvist': ['Foam Armor Build', 'Cosplay Championship'],
  'Wren Abernathy': ['Starfall Live in Concert'],
};

const GUEST_WITHOUT_PHOTO = 'Wren Abernathy';

const FULL_PASSES = ['Three-Day Pass', 'VIP All Access'];
const DAY_PASSES = ['Day Pass', 'Student Day Pass', ...FULL_PASSES];

/** Day offset, start, end, title, tiers. Today has no gap from noon on, so one session is on now. */
const SESSIONS: [number, string, string, string, string[]][] = [
  [0, '09:30', '10:30', 'Opening Ceremony', DAY_PASSES],
  [0, '11:00', '12:30', 'Starfall Cast Reunion', DAY_PASSES],
  [0, '12:30', '14:00', 'Stage Combat for Beginners', ['Stunt Workshop']],
  [0, '14:00', '15:30', 'In Conversation with Mara Quill', DAY_PASSES],
  [
    0,
    '15:30',
    '17:00',
    'Finding a Character’s Voice',
    ['Voice Acting Lab', 'VIP All Access'],
  ],
  [
    0,
    '17:00',
    '19:00',
    'Indie Publishers Showcase',
    ['Evening Pass', ...DAY_PASSES],
  ],
  [
    0,
    '19:00',
    '21:30',
    'Cosplay Championship',
    ['Cosplay Championship', 'VIP All Access'],
  ],
  [
    1,
    '08:30',
    '09:45',
    'Breakfast with the Cast',
    ['Breakfast with the Starfall Cast'],
  ],
  [
    1,
    '10:00',
    '11:30',
    'Inking Masterclass',
    ['Inking Masterclass', 'VIP All Access'],
  ],
  [
    1,
    '13:00',
    '14:00',
    'How a Comic Gets Made, from Pitch to Print',
    DAY_PASSES,
  ],
  [1, '15:00', '17:30', 'Build Your First Armor', ['Foam Armor Build']],
  [
    1,
    '20:00',
    '22:00',
    'Starfall Live in Concert',
    ['Starfall Live in Concert', 'VIP All Access'],
  ],
  [
    1,
    '23:00',
    '23:55',
    'Screening: The Lost Pilot',
    ['Midnight Screening', ...FULL_PASSES],
  ],
  [
    2,
    '10:30',
    '11:30',
    'Kids Draw Along',
    ['Kids Day Pass (6–12)', 'Day Pass'],
  ],
  [2, '13:00', '14:00', 'Theo Vance Answers Everything', DAY_PASSES],
  [2, '16:00', '17:00', 'Closing Ceremony', DAY_PASSES],
];

export function defineConvention(today: TZDate): EventDefinition {
  const formatTime = (dayOffset: number, clockTime: string) =>
    getTimeOfDay(today, dayOffset, clockTime).toISOString();
  return {
    name: CONVENTION_NAME,
    psp: 'stripe',
    serviceFeeCents: 200,
    taxMode: 'additive',
    taxRate: 0.1,
    refundNeedsApproval: true,
    ticketTypes: TICKET_TYPES,
    guests: Object.entries(TIERS_BY_GUEST).map(([name, ticketTypeNames]) => ({
      name,
      photoUrl:
        name === GUEST_WITHOUT_PHOTO ? undefined : getPortraitPath(name),
      ticketTypeNames,
    })),
    sessions: SESSIONS.map(
      ([dayOffset, start, end, title, ticketTypeNames]) => ({
        title,
        startsAt: formatTime(dayOffset, start),
        endsAt: formatTime(dayOffset, end),
        ticketTypeNames,
      }),
    ),
    promoCodes: [
      {code: 'FAN10', kind: 'percent', value: 10},
      {code: 'TAKE5', kind: 'fixed', value: 500},
      {code: 'CREW', kind: 'percent', value: 100, usesLeft: 25},
      {
        code: 'EARLYBIRD',
        kind: 'percent',
        value: 20,
        expiresAt: formatTime(-7, '23:59'),
      },
      {code: 'FIRST2', kind: 'percent', value: 50, usesLeft: 2},
    ],
  };
}
