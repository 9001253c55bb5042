import {executeStatement, type Database} from '../db/query.ts';

export interface JobPayloads {
  validate_import: {importId: string};
  commit_import: {importId: string; operatorEmail: string};
  expire_import: {importId: string};
  expire_order: {orderId: string};
  expire_exchange: {orderId: string; exchangeId: string};
  reconcile_payment: {paymentId: string};
  reconcile_refund: {refundId: string};
  send_sign_in_code: {email: string};
  /** `ticketOffset` continues an order that needs several e-mails. */
  send_receipt: {orderId: string; email: string; ticketOffset?: number};
  send_waiver: {ticketId: string; email: string};
  send_voucher: {voucherId: string; email: string};
  send_invitation: {orgId: string; email: string; invitedBy: string};
}

/**
 * Lower values run first, and the default is 0. A slow mail server builds a
 * backlog, behind which payments and expiries must not wait.
 */
const JOB_PRIORITIES: Partial<Record<keyof JobPayloads, number>> = {
  send_sign_in_code: -1,
  send_receipt: 1,
  send_waiver: 1,
  send_voucher: 1,
};

export interface JobOptions {
  delaySeconds?: number;
  /** The default of 25 spreads retries over about three days. */
  maxAttempts?: number;
  /** Identifies the job in `removeJob`. */
  key?: string;
}

/** Pass the transaction that causes the job, so that both commit or neither does. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
  {delaySeconds = 0, maxAttempts = 25, key}: JobOptions = {},
): Promise<void> {
  await executeStatement(
    db,
    `SELECT FROM graphile_worker.add_job(
       $1, $2::json, run_at => now() + make_interval(secs => $3), max_attempts => $4,
       job_key => $5, priority => $6
     )`,
    [name, payload, delaySeconds, maxAttempts, key, JOB_PRIORITIES[name] ?? 0],
  );
}

export async function removeJob(db: Database, key: string): Promise<void> {
  await executeStatement(db, 'SELECT FROM graphile_worker.remove_job($1)', [
    key,
  ]);
}
