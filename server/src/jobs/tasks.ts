import type {TaskList} from 'graphile-worker';
import type {Context} from '../context.ts';
import {sendSignInCode} from '../modules/auth/signInCodes.ts';
import {expireOrder} from '../modules/orders/cancelOrder.ts';
import {reconcilePayment} from '../modules/payments/reconcilePayment.ts';
import type {JobPayloads} from './enqueueJob.ts';
import {runMaintenance} from './maintenance.ts';

type JobHandlers = {
  [Name in keyof JobPayloads]?: (
    context: Context,
    payload: JobPayloads[Name],
  ) => Promise<void>;
};

/** A job can run more than once, so every handler is safe to repeat. */
const JOB_HANDLERS: JobHandlers = {
  expire_order: expireOrder,
  reconcile_payment: reconcilePayment,
  send_sign_in_code: sendSignInCode,
};

export function createTaskList(context: Context): TaskList {
  const tasks: TaskList = {run_maintenance: () => runMaintenance(context)};
  for (const [name, handleJob] of Object.entries(JOB_HANDLERS)) {
    // enqueueJob has checked the payload's type against the job's name.
    tasks[name] = payload => handleJob(context, payload as never);
  }
  return tasks;
}
