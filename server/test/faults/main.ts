import {parseArgs} from 'node:util';
import {SimpleFaker} from '@faker-js/faker';
import pTimeout from 'p-timeout';
import {exitOnStartupError, StartupError} from '../../src/startupError.ts';
import {Device} from './device.ts';
import {drainJobs, retryLateChargeRefunds} from './drain.ts';
import {runLoad} from './load.ts';
import {listOperationDefects} from './operations.ts';
import {printLoad, printRecords, printViolations} from './report.ts';
import {findRunViolations} from './runInvariants.ts';
import {createSystem} from './system.ts';
import {createVenue} from './venue.ts';

const DEFAULT_OPTIONS = {seed: 1, operations: 10_000, faults: 105, minutes: 30};

function readArguments() {
  const names = Object.keys(DEFAULT_OPTIONS);
  try {
    return parseArgs({
      options: Object.fromEntries(names.map(name => [name, {type: 'string'}])),
    }).values;
  } catch (error) {
    const usage = names.map(name => `[--${name} N]`).join(' ');
    throw new StartupError(`${error.message}\nUsage: test:faults -- ${usage}`);
  }
}

function parseOptions() {
  const options = {...DEFAULT_OPTIONS};
  for (const [name, text] of Object.entries(readArguments())) {
    options[name] = Number(text.replace(/[,_]/g, ''));
    if (!Number.isInteger(options[name]) || options[name] < 1) {
      throw new StartupError(`--${name} must be a positive integer: ${text}.`);
    }
  }
  return options;
}

async function listProcessViolations(system, observations, {operations}) {
  const rowsByInvariant = {
    'no instance exits by itself': system.instances.flatMap(
      instance => instance.unexpectedExits,
    ),
    'no request fails with status 500, and no job worker stops':
      await system.listLoggedDefects(),
    'a response never shows a half-applied payment':
      observations.inconsistentResponses,
    'each kind of operation succeeds, and none is refused as malformed or unauthorized':
      listOperationDefects(operations),
  };
  return Object.entries(rowsByInvariant)
    .filter(([, rows]) => rows.length > 0)
    .map(([invariant, rows]) => ({invariant, rows}));
}

/** Returns the violations. */
async function runFaultTest(system, {seed, operations, faults}) {
  const {pool, fakes, smtp, network, instances} = system;
  const {assignments, promoUseCount} = await createVenue(system, operations);
  const observations = {
    outcomes: [],
    admissions: [],
    inconsistentResponses: [],
  };
  const devices = assignments.map((assignment, index) => {
    const random = new SimpleFaker({seed: seed * 1000 + index});
    return new Device({...assignment, network, observations, random});
  });
  await Promise.all(instances.map(instance => instance.start()));

  console.time('Load');
  const load = await runLoad(system, devices, {
    operationCount: operations,
    faultCount: faults,
  });
  console.timeEnd('Load');
  printLoad(load, network);

  console.time('Drain');
  const merchants = fakes.listMerchants();
  const supervisor = devices.find(({role}) => role === 'supervisor');
  merchants.forEach(merchant =>
    merchant.configureNext({refundOutcome: 'succeed'}),
  );
  await drainJobs(pool);
  await retryLateChargeRefunds(pool, supervisor);
  await drainJobs(pool);
  await system.stopInstances('SIGTERM');
  console.timeEnd('Drain');

  const records = {
    ...observations,
    promoUseCount,
    emails: smtp.emails,
    charges: merchants.flatMap(merchant => merchant.listCharges()),
  };
  await printRecords(pool, records);
  await pool.query('ANALYZE');
  return [
    ...(await findRunViolations(pool, records)),
    ...(await listProcessViolations(system, observations, load)),
  ];
}

async function runCommand() {
  const options = parseOptions();
  const system = await createSystem(options.seed);
  const locations = `database ${system.databaseName}, log ${system.logPath}`;
  console.log(`Seed ${options.seed}, ${locations}`);

  const violations = await pTimeout(runFaultTest(system, options), {
    milliseconds: options.minutes * 60_000,
  }).finally(() => system.stopInstances('SIGKILL'));
  printViolations(violations);
  if (violations.length > 0) {
    console.log(`\nKept for inspection: ${locations}`);
    process.exit(1);
  }
  await system.deleteData();
  process.exit(0);
}

await runCommand().catch(exitOnStartupError);
