import type {TaskList} from 'graphile-worker';
import type {Context} from '../context.ts';
import {
  sendInvitation,
  sendReceipt,
  sendVoucher,
  sendWaiver,
} from '../mail/mailJobs.ts';
import {sendSignInCode} from '../modules/auth/signInCodes.ts';
import {
  commitImport,
  expireImport,
  validateImport,
} from '../modules/imports/jobs.ts';
import {expireExchange} from '../modules/exchanges/cancelExchange.ts';
import {expireOrder} from '../modules/orders/cancelOrder.ts';
import {reconcilePayment} from '../modules/payments/reconcilePayment.ts';
import {reconcileRefund} from '../modules/refunds/processorCalls.ts';
import type {JobPayloads} from './enqueueJob.ts';
import {runMaintenance} from './maintenance.ts';

type JobHandlers = {
  [Name in keyof JobPayloads]: (
    context: Context,
    payload: JobPayloads[Name],
  ) => Promise<void>;
};

/** A job can run more than once, so every handler is safe to repeat. */
const JOB_HANDLERS: JobHandlers = {
  validate_import: validateImport,
  commit_import: commitImport,
  expire_import: expireImport,
  expire_order: expireOrder,
  expire_exchange: expireExchange,
  reconcile_payment: reconcilePayment,
  reconcile_refund: reconcileRefund,
  send_sign_in_code: sendSignInCode,
  send_receipt: sendReceipt,
  send_waiver: sendWaiver,
  send_voucher: sendVoucher,
  send_invitation: sendInvitation,
};

type JobName = keyof JobPayloads;

export const JOB_NAMES = Object.keys(JOB_HANDLERS) as JobName[];

export async function runJob(
  context: Context,
  name: JobName,
  payload: unknown,
): Promise<void> {
  // enqueueJob has checked the payload's type against the job's name.
  await JOB_HANDLERS[name](context, payload as never);
}

export function createTaskList(context: Context): TaskList {
  const tasks: TaskList = {run_maintenance: () => runMaintenance(context)};
  for (const name of JOB_NAMES) {
    tasks[name] = payload => runJob(context, name, payload);
  }
  return tasks;
}
