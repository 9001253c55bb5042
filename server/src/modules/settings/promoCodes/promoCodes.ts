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
import type {PromoCodeChanges, PromoCodeInput} from './schemas.ts';

interface PromoCodeKey {
  eventId: string;
  promoCodeId: string;
}

function assertValidDiscount({kind, value}: PromoCodeChanges): void {
  // kind is the unit of value, and another user may have changed the stored one.
  if ((kind === undefined) !== (value === undefined)) {
    throw new ProblemError(
      'invalid_request',
      'kind and value must be sent together.',
      {field: 'value'},
    );
  }
  if (kind === 'percent' && value !== undefined && value > 100) {
    throw new ProblemError(
      'invalid_request',
      'value must be at most 100 when kind is percent.',
      {field: 'value'},
    );
  }
}

function parsePromoCode(
  input: PromoCodeChanges,
  timezone: string,
): PromoCodeFields {
  assertValidDiscount(input);
  const {expiresAt} = input;
  return {
    ...input,
    expiresAt:
      typeof expiresAt === 'string'
        ? parseLocalTime(expiresAt, timezone, 'expiresAt')
        : expiresAt,
  };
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

export function createPromoCode(
  pool: pg.Pool,
  actor: Actor,
  eventId: string,
  input: PromoCodeInput,
) {
  const fields = parsePromoCode(input, actor.timezone);
  return changeSettings(
    pool,
    actor,
    'promo_code_created',
    async transaction => {
      const row = await insertPromoCode(transaction, eventId, fields);
      return {eventId, ...row, ...input};
    },
  ).catch(rejectIfDuplicate);
}

export function editPromoCode(
  pool: pg.Pool,
  actor: Actor,
  {eventId, promoCodeId}: PromoCodeKey,
  changes: PromoCodeChanges,
) {
  const fields = parsePromoCode(changes, actor.timezone);
  return changeSettings(
    pool,
    actor,
    'promo_code_updated',
    async transaction => {
      const row = await updatePromoCode(
        transaction,
        eventId,
        promoCodeId,
        fields,
      );
      return {eventId, ...requireFound(row, 'promoCodeId'), ...changes};
    },
  ).catch(rejectIfDuplicate);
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
