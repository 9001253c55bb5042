import {setTimeout as sleep} from 'node:timers/promises';
import {terminateConnections} from './instance.ts';

// A fault has a `target`, on which faults run one at a time, and an `inject`
// function that resolves when the fault is over.

const FAULT_DURATION_MS = 3000;

/** Longer than the 6 seconds for which a request waits for a processor. */
const PROCESSOR_DELAY_MS = 7000;

function createCrash(stopInstance) {
  return {
    target: 'instances',
    async inject({instances, random}) {
      const instance = random.helpers.arrayElement(instances);
      await stopInstance(instance);
      await instance.start();
    },
  };
}

const createCrashAfterCall = methodName =>
  createCrash(instance => instance.crashAfterProcessorCall(methodName));

function createNetworkFault(name) {
  return {
    target: 'network',
    async inject({network}) {
      network.activeFaults.add(name);
      await sleep(FAULT_DURATION_MS);
      network.activeFaults.delete(name);
    },
  };
}

function createProcessorFault(settings) {
  return {
    target: 'processors',
    async inject({fakes, random}) {
      const merchant = random.helpers.arrayElement(fakes.listMerchants());
      merchant.configure(settings);
      await sleep(FAULT_DURATION_MS);
      merchant.configure({fault: null, responseDelayMs: 0});
    },
  };
}

async function terminateConnectionsRepeatedly({pool}) {
  for (let count = 0; count < 10; count++) {
    await terminateConnections(pool);
    await sleep(100);
  }
}

async function stopSmtp({smtp}) {
  smtp.stop();
  await sleep(FAULT_DURATION_MS);
  smtp.resume();
}

/** Ends the open reservations now, so that expiry races with their payments. */
async function expireReservations({pool}) {
  for (const [table, jobName, key] of [
    ['orders', 'expire_order', 'orderId'],
    ['exchanges', 'expire_exchange', 'exchangeId'],
  ]) {
    await pool.query(
      `WITH expired AS (
         UPDATE ${table} SET expires_at = now()
         WHERE id IN (SELECT id FROM ${table} WHERE status = 'pending' FOR NO KEY UPDATE SKIP LOCKED)
         RETURNING id::text
       )
       SELECT graphile_worker.reschedule_jobs(array_agg(jobs.id), run_at => now())
       FROM graphile_worker.jobs
       JOIN graphile_worker._private_jobs USING (id)
       JOIN expired ON expired.id = payload->>$2
       WHERE task_identifier = $1`,
      [jobName, key],
    );
  }
}

export const FAULTS = {
  sigkill: createCrash(instance => instance.stop('SIGKILL')),
  sigkill_after_reader_prompt: createCrashAfterCall('startReaderPayment'),
  sigkill_after_charge: createCrashAfterCall('chargeCardToken'),
  sigkill_after_refund: createCrashAfterCall('refundPayment'),
  terminated_connections: {
    target: 'database',
    inject: terminateConnectionsRepeatedly,
  },
  expired_reservations: {target: 'database', inject: expireReservations},
  dropped_responses: createNetworkFault('dropped_responses'),
  delayed_responses: createNetworkFault('delayed_responses'),
  delayed_requests: createNetworkFault('delayed_requests'),
  processor_outage: createProcessorFault({fault: 'outage'}),
  processor_hang: createProcessorFault({fault: 'hang'}),
  processor_rate_limit: createProcessorFault({fault: 'rate_limit'}),
  processor_dropped_responses: createProcessorFault({fault: 'drop_response'}),
  processor_delayed_responses: createProcessorFault({
    responseDelayMs: PROCESSOR_DELAY_MS,
  }),
  smtp_stopped: {target: 'smtp', inject: stopSmtp},
};

/** Returns `faultCount` names. Every fault occurs once before any is repeated. */
export function planFaults(random, faultCount) {
  const names = [];
  while (names.length < faultCount) {
    names.push(...random.helpers.shuffle(Object.keys(FAULTS)));
  }
  return names.slice(0, faultCount);
}
