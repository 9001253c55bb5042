import {CONVENTION_NAME} from './convention.ts';
import type {Sale} from './counter.ts';
import {EXPO, FESTIVAL, JAZZ_NIGHT} from './otherEvents.ts';
import {DEPLETED_VOUCHER_CODE} from './vouchers.ts';

/** For each event, how often each sale happens during the day. */
export const SALES_BY_EVENT: Record<string, [count: number, sale: Sale][]> = {
  [CONVENTION_NAME]: [
    [9, {quantities: {'Day Pass': 2}}],
    [6, {quantities: {'Day Pass': 1}, isAnonymous: true}],
    [7, {quantities: {'Three-Day Pass': 1}}],
    [
      4,
      {
        quantities: {'Three-Day Pass': 2, 'Photo Op: Mara Quill': 1},
        promoCode: 'FAN10',
      },
    ],
    [4, {quantities: {'Day Pass': 2, 'Kids Day Pass (6–12)': 2}}],
    [4, {quantities: {'VIP All Access': 1}}],
    [4, {quantities: {'Photo Op: Mara Quill': 1, 'Autograph: Mara Quill': 1}}],
    [3, {quantities: {'Student Day Pass': 1, 'Stunt Workshop': 1}}],
    [3, {quantities: {'Starfall Cast Group Photo': 1}, isManualEntry: true}],
    [3, {quantities: {'Signed Sketch: Noor Castellan': 1}}],
    [3, {quantities: {'Cosplay Championship': 3}, isAnonymous: true}],
    [
      2,
      {
        quantities: {'Day Pass': 1, 'Autograph: Theo Vance': 1},
        promoCode: 'FIRST2',
      },
    ],
    [2, {quantities: {'Starfall Live in Concert': 2}, promoCode: 'TAKE5'}],
    [
      1,
      {
        quantities: {'Photo Op: Ines Okoro': 1},
        voucherCode: DEPLETED_VOUCHER_CODE,
      },
    ],
  ],
  [FESTIVAL.name]: [
    [4, {quantities: {'General Admission': 2}}],
    [2, {quantities: {'Front Stage': 1, 'Tasting Trail': 1}}],
  ],
  [EXPO.name]: [
    [3, {quantities: {'Expo Pass': 1}}],
    [2, {quantities: {'Family Pass': 1}}],
  ],
  [JAZZ_NIGHT.name]: [[4, {quantities: {Stalls: 2}}]],
};
