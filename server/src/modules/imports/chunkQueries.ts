import {
  executeStatement,
  queryOptionalRow,
  type Database,
} from '../../db/query.ts';

export async function insertChunk(
  db: Database,
  importId: string,
  position: number,
  content: Buffer,
): Promise<void> {
  await executeStatement(db, 'INSERT INTO import_chunks VALUES ($1, $2, $3)', [
    importId,
    position,
    content,
  ]);
}

export async function findChunk(
  db: Database,
  importId: string,
  position: number,
) {
  const row = await queryOptionalRow<{content: Buffer}>(
    db,
    'SELECT content FROM import_chunks WHERE import_id = $1 AND position = $2',
    [importId, position],
  );
  return row?.content;
}
