import {queryOptionalRow} from '../../src/db/query.ts';
import {insertUser} from '../database/insertRows.ts';
import type {DevContext} from '../devContext.ts';
import {DEMO_LOGINS} from '../logins.ts';
import {createScenario} from '../scenarios/createScenario.ts';

export async function seedEmptyDatabase(context: DevContext): Promise<void> {
  if (await queryOptionalRow(context.pool, 'SELECT FROM users LIMIT 1')) {
    return;
  }
  for (const {email, password} of DEMO_LOGINS) {
    await insertUser(context.pool, email, password);
  }
  await createScenario(context, {
    roles: [],
    members: DEMO_LOGINS.flatMap(({email, role}) =>
      role ? [{email, role}] : [],
    ),
  });
}
