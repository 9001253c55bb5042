import {queryRowsUnprepared} from '../../src/db/query.ts';

const MAX_PRINTED_ROW_COUNT = 5;

/** For example "paid 12, failed 3". */
function formatCounts(values: string[]) {
  const counts = new Map();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts]
    .sort((a, b) => b[1] - a[1])
    .map(entry => entry.join(' '))
    .join(', ');
}

export function printLoad({operations, faultNames}, network) {
  console.log(`\n${operations.length} operations`);
  for (const name of new Set(operations.map(({name}) => name).sort())) {
    const outcomes = operations
      .filter(operation => operation.name === name)
      .map(({outcome}) => outcome);
    console.log(`  ${name} ${outcomes.length}: ${formatCounts(outcomes)}`);
  }
  console.log(`${faultNames.length} faults: ${formatCounts(faultNames)}`);
  console.log(
    `${network.requestCount} requests, ${network.unansweredCount} without a response`,
  );
}

export async function printRecords(pool, {charges, emails, admissions}) {
  const [{resentCount, lateChargeCount}] = await queryRowsUnprepared(
    pool,
    `SELECT count(*) FILTER (WHERE send_count > 1) AS resent_count,
       count(late_charge_at) AS late_charge_count
     FROM payments`,
    [],
  );
  console.log(
    `${charges.length} charges (${lateChargeCount} late), ${resentCount} payments resent, ` +
      `${admissions.length} admissions, ${emails.length} e-mails`,
  );
}

export function printViolations(violations) {
  console.log(`${violations.length} invariants violated`);
  for (const {invariant, rows} of violations) {
    console.log(`\nViolated by ${rows.length} rows: ${invariant}`);
    console.dir(rows.slice(0, MAX_PRINTED_ROW_COUNT), {depth: 3});
  }
}
