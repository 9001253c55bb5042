import type pg from 'pg';
import {runTransaction} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';
import {insertAuditEntry} from '../audit/auditEntries.ts';
import type {Actor} from '../auth/actor.ts';
import {clearCheckIn, getScan, insertScan} from './queries.ts';
import type {CheckIn, CheckInRequest} from './schemas.ts';

export async function checkInTicket(
  pool: pg.Pool,
  actor: Actor,
  eventId: string,
  request: CheckInRequest,
): Promise<CheckIn> {
  if ((request.qrToken === undefined) === (request.ticketId === undefined)) {
    throw new ProblemError(
      'invalid_request',
      'Exactly one of qrToken and ticketId is required.',
      {field: 'qrToken'},
    );
  }
  const checkIn = await insertScan(pool, actor, eventId, request);
  return checkIn ?? getScan(pool, eventId, request.scanId);
}

export function undoCheckIn(
  pool: pg.Pool,
  actor: Actor,
  ticketId: string,
): Promise<void> {
  return runTransaction(pool, async transaction => {
    const ticket = await clearCheckIn(transaction, ticketId);
    if (!ticket) {
      throw new ProblemError(
        'ticket_not_checked_in',
        `Ticket ${ticketId} is not checked in.`,
      );
    }
    await insertAuditEntry(transaction, {
      orgId: actor.orgId,
      action: 'checkin_undo',
      operatorEmail: actor.email,
      orderId: ticket.orderId,
      payload: {ticketId},
    });
  });
}
