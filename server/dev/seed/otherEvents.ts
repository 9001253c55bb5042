import type {EventDefinition} from '../scenarios/schemas.ts';
import {defineTier} from './convention.ts';

export const FESTIVAL = {
  name: 'Harbor Lights Festival',
  psp: 'square',
  taxMode: 'inclusive',
  taxRate: 0.1,
  autoCheckin: true,
  ticketTypes: [
    defineTier('Admission', 'General Admission', 5500, null),
    defineTier('Admission', 'Front Stage', 9500, 200),
    defineTier('Admission', 'Youth (under 18)', 2500, null),
    defineTier('Extras', 'Lantern Boat Ride', 1800, 120, {
      requiresHolder: true,
      waiverUrl: 'https://example.com/harbor-lights/waiver',
    }),
    defineTier('Extras', 'Tasting Trail', 3200, 150),
    defineTier('Extras', 'Parking', 1500, 80),
  ],
  promoCodes: [{code: 'LOCAL15', kind: 'percent', value: 15}],
} satisfies EventDefinition;

export const EXPO = {
  name: 'Retro Games Expo',
  psp: 'paypal',
  processingFeePct: 0.029,
  acceptPromos: false,
  ticketTypes: [
    defineTier('Admission', 'Expo Pass', 4000, null),
    defineTier('Admission', 'Collector Pass', 6000, 150),
    defineTier('Admission', 'Family Pass', 10000, 100),
    defineTier('Tournaments', 'Pinball Open', 2000, 64, {requiresHolder: true}),
    defineTier('Tournaments', 'Speedrun Relay', 1500, 32, {
      requiresHolder: true,
    }),
    defineTier('Extras', 'Arcade Free Play', 1000, null),
  ],
} satisfies EventDefinition;

export const GALA = {
  name: 'Winter Gala',
  ticketTypes: [],
} satisfies EventDefinition;

export const JAZZ_NIGHT = {
  name: 'Jazz at the Lantern',
  psp: 'stripe',
  serviceFeeCents: 150,
  processingFeePct: 0.025,
  taxMode: 'additive',
  taxRate: 0.08875,
  ticketTypes: [
    defineTier('Seats', 'Stalls', 4200, 180),
    defineTier('Seats', 'Balcony', 3000, 90),
    defineTier('Seats', 'Table for Two', 12000, 8),
    defineTier('Standing', 'Standing Room', 1800, null),
  ],
} satisfies EventDefinition;
