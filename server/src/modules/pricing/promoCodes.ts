import {
  executeStatement,
  queryOptionalRow,
  type Database,
  type Transaction,
} from '../../db/query.ts';
import {ProblemError, type ProblemCode} from '../../http/problem.ts';
import {normalizeCode} from '../../utils/codes.ts';
import type {EventRow} from '../catalog/queries.ts';
import type {Promo} from './pricing.ts';

export interface PromoCode extends Promo {
  id: string;
  code: string;
  usesLeft: number | null;
}

function createPromoError(code: ProblemCode, reason: string): ProblemError {
  return new ProblemError(code, `promoCode ${reason}.`, {field: 'promoCode'});
}

export async function getUsablePromoCode(
  db: Database,
  event: EventRow,
  typedCode: string,
): Promise<PromoCode> {
  if (!event.acceptPromos) {
    throw createPromoError('promo_not_accepted', 'is disabled for this event');
  }
  const promo = await queryOptionalRow<PromoCode & {isExpired: boolean | null}>(
    db,
    `SELECT id, code, kind, value, uses_left, expires_at <= now() AS is_expired
     FROM promo_codes
     WHERE event_id = $1 AND normalized_code = $2 AND archived_at IS NULL`,
    [event.id, normalizeCode(typedCode)],
  );
  if (!promo) {
    throw createPromoError('promo_unknown', 'does not exist in this event');
  }
  if (promo.isExpired) {
    throw createPromoError('promo_expired', 'has expired');
  }
  if (promo.usesLeft === 0) {
    throw createPromoError('promo_used_up', 'has no uses left');
  }
  return promo;
}

export async function reservePromoUse(
  transaction: Transaction,
  promoCodeId: string,
): Promise<void> {
  const updatedCount = await executeStatement(
    transaction,
    `UPDATE promo_codes SET uses_left = uses_left - 1, use_count = use_count + 1
     WHERE id = $1 AND (uses_left IS NULL OR uses_left > 0)`,
    [promoCodeId],
  );
  if (updatedCount === 0) {
    throw createPromoError('promo_used_up', 'has no uses left');
  }
}

export async function releasePromoUse(
  transaction: Transaction,
  promoCodeId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    'UPDATE promo_codes SET uses_left = uses_left + 1, use_count = use_count - 1 WHERE id = $1',
    [promoCodeId],
  );
}
