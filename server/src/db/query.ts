import pg from 'pg';

/** A connection inside `runTransaction`. */
export type Transaction = pg.PoolClient;
export type Database = pg.Pool | Transaction;

/** Caches by statement text and by column name. */
const statementNames = new Map<string, string>();
const propertyNames = new Map<string, string>();

function getStatementName(text: string): string {
  let name = statementNames.get(text);
  if (name === undefined) {
    name = `statement_${statementNames.size}`;
    statementNames.set(text, name);
  }
  return name;
}

function getPropertyName(columnName: string): string {
  let name = propertyNames.get(columnName);
  if (name === undefined) {
    name = columnName.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
    propertyNames.set(columnName, name);
  }
  return name;
}

function mapRows<Row>({fields, rows}: pg.QueryArrayResult): Row[] {
  const names = fields.map(field => getPropertyName(field.name));
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row as Row;
  });
}

/**
 * Runs `text` as a prepared statement and returns rows with camelCase keys.
 * `text` must be a constant: each distinct text stays prepared on every connection.
 */
export async function queryRows<Row>(
  db: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const name = getStatementName(text);
  return mapRows(await db.query({name, text, values, rowMode: 'array'}));
}

/** Like `queryRows`, but planned for the given `values`: for searches and optional filters. */
export async function queryRowsUnprepared<Row>(
  db: Database,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  return mapRows(await db.query({text, values, rowMode: 'array'}));
}

export async function queryOptionalRow<Row>(
  db: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const rows = await queryRows<Row>(db, text, values);
  return rows[0];
}

export async function queryRow<Row>(
  db: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, text, values);
  if (row === undefined) {
    throw new Error(`Expected one row and received none from: ${text}`);
  }
  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(
  db: Database,
  text: string,
  values: unknown[] = [],
): Promise<number> {
  const result = await db.query({name: getStatementName(text), text, values});
  return result.rowCount ?? 0;
}

/** Commits when `operation` resolves and rolls back when it throws. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  );
}
