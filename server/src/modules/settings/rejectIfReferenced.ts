import pg from 'pg';
import {ProblemError} from '../../http/problem.ts';

const FOREIGN_KEY_VIOLATION = '23503';

/** For `.catch` on a DELETE: foreign keys decide what has been used and must stay. */
export function rejectIfReferenced(error: unknown): never {
  if (
    error instanceof pg.DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION
  ) {
    throw new ProblemError(
      'in_use',
      `The resource cannot be deleted, because ${error.table} refer to it.`,
    );
  }
  throw error;
}
