import {setTimeout as sleep} from 'node:timers/promises';
import {FAULTS, planFaults} from './faults.ts';
import {runOperation} from './operations.ts';

const PROGRESS_INTERVAL_MS = 50;

/** Spreads the faults evenly over the operations. Those on different targets overlap. */
async function injectFaults(system, faultNames, getProgress) {
  const lastFaultByTarget = new Map();
  for (const [index, name] of faultNames.entries()) {
    while (getProgress() < (index + 1) / (faultNames.length + 1)) {
      await sleep(PROGRESS_INTERVAL_MS);
    }
    const {target, inject} = FAULTS[name];
    await lastFaultByTarget.get(target);
    lastFaultByTarget.set(target, inject(system));
  }
  await Promise.all(lastFaultByTarget.values());
}

/** Keeps all devices busy until both the operations and the faults are done. */
export async function runLoad(system, devices, {operationCount, faultCount}) {
  const operations = [];
  const faultNames = planFaults(system.random, faultCount);
  let areFaultsDone = false;

  async function runDevice(device) {
    while (!areFaultsDone || operations.length < operationCount) {
      operations.push(await runOperation(device));
    }
  }

  await Promise.all([
    ...devices.map(runDevice),
    injectFaults(
      system,
      faultNames,
      () => operations.length / operationCount,
    ).then(() => (areFaultsDone = true)),
  ]);
  await system.network.waitForDelayedRequests();
  return {operations, faultNames};
}
