import {describe, expect, test} from 'vitest';
import {runMaintenance} from '../../src/jobs/maintenance.ts';
import {createBoxOffice} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';

const server = useTestServer();

describe('maintenance', () => {
  async function getLockOwnerAfterMaintenance(lockAge) {
    const office = await createBoxOffice(server);
    await office.createOrder();
    const [{id}] = await server.query(
      `UPDATE graphile_worker._private_jobs
       SET locked_by = 'other-instance', locked_at = now() - $1::interval
       RETURNING id`,
      [lockAge],
    );
    await runMaintenance(server.context);
    const [{lockedBy}] = await server.query(
      'SELECT locked_by FROM graphile_worker.jobs WHERE id = $1',
      [id],
    );
    return lockedBy;
  }

  test('unlocks a job that a stopped instance left locked', async () => {
    expect(await getLockOwnerAfterMaintenance('5 minutes')).toBeNull();
  });

  test('leaves a running job locked', async () => {
    expect(await getLockOwnerAfterMaintenance('5 seconds')).toBe(
      'other-instance',
    );
  });

  test('deletes expired sessions only', async () => {
    const office = await createBoxOffice(server);
    await server.query('UPDATE auth_sessions SET expires_at = now()');
    const {userId} = await office.signInAs('box_office');

    await runMaintenance(server.context);

    expect(await server.query('SELECT user_id FROM auth_sessions')).toEqual([
      {userId},
    ]);
  });
});
