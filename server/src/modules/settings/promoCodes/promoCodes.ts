import type pg from 'pg';
import {isConstraintViolation} from '../../../db/query.ts';
import {ProblemError, requireFound} from '../../../http/problem.ts';
import type {Actor} from '../../auth/actor.ts';
import {changeSettings} from '../changeSettings.ts';
import {parseLocalTime} from '../localTime.ts';
import {rejectIfReferenced} from '../rejectIfReferenced.ts';
import {
  deletePromoCode,
  insertPromoCode,
  updatePromoCode,
  updatePromoCodeArchived,
  type PromoCodeFields,
} from './queries.ts';
import type {PromoCodeInput} from './schemas.ts';

interface PromoCodeKey {
  eventId: string;
  promoCodeId: string;
}

function parsePromoCode(
  input: PromoCodeInput,
  timezone: string,
): PromoCodeFields {
  if (input.kind === 'percent' && input.value > 100) {
    throw new ProblemError(
      'invalid_request',
      'value must be at most 100 when kind is percent.',
      {field: 'value'},
    );
  }
  const expiresAt =
    input.expiresAt === null
      ? null
      : parseLocalTime(input.expiresAt, timezone, 'expiresAt');
  return {...input, expiresAt};
}

function rejectIfDuplicate(error: unknown): never {
  if (isConstraintViolation(error, 'promo_code_per_event')) {
    throw new ProblemError(
      'already_exists',
      'code matches another active promo code of this event.',
      {field: 'code'},
    );
  }
  throw error;
}

/** Creates the promo code when `promoCodeId` is absent. */
export function savePromoCode(
  pool: pg.Pool,
  actor: Actor,
  {eventId, promoCodeId}: {eventId: string; promoCodeId?: string},
  input: PromoCodeInput,
) {
  const fields = parsePromoCode(input, actor.timezone);
  const change = promoCodeId ? 'promo_code_updated' : 'promo_code_created';
  return changeSettings(pool, actor, change, async transaction => {
    const row = promoCodeId
      ? await updatePromoCode(transaction, eventId, promoCodeId, fields)
      : await insertPromoCode(transaction, eventId, fields);
    return {eventId, ...requireFound(row, 'promoCodeId'), ...input};
  }).catch(rejectIfDuplicate);
}

export function setPromoCodeArchived(
  pool: pg.Pool,
  actor: Actor,
  {eventId, promoCodeId}: PromoCodeKey,
  isArchived: boolean,
) {
  const change = isArchived ? 'promo_code_archived' : 'promo_code_restored';
  return changeSettings(pool, actor, change, async transaction => {
    const row = await updatePromoCodeArchived(
      transaction,
      eventId,
      promoCodeId,
      isArchived,
    );
    return {eventId, ...requireFound(row, 'promoCodeId')};
  }).catch(rejectIfDuplicate);
}

export function removePromoCode(
  pool: pg.Pool,
  actor: Actor,
  {eventId, promoCodeId}: PromoCodeKey,
) {
  return changeSettings(
    pool,
    actor,
    'promo_code_deleted',
    async transaction => {
      const row = await deletePromoCode(transaction, eventId, promoCodeId);
      return {eventId, ...requireFound(row, 'promoCodeId')};
    },
  ).catch(rejectIfReferenced);
}
