import {executeStatement, queryRow, type Transaction} from '../../db/query.ts';
import {ProblemError} from '../../http/problem.ts';

export interface StockChange {
  ticketTypeId: string;
  /** Positive reserves units; negative returns them. */
  quantity: number;
}

export function createInsufficientStockError(
  {ticketTypeId, quantity}: StockChange,
  remainingCount: number,
): ProblemError {
  return new ProblemError(
    'insufficient_stock',
    `Ticket type ${ticketTypeId} has ${remainingCount} left; ${quantity} requested.`,
    {ticketTypeId, remainingCount},
  );
}

async function applyStockChange(
  transaction: Transaction,
  {ticketTypeId, quantity}: StockChange,
): Promise<void> {
  const updatedCount = await executeStatement(
    transaction,
    `UPDATE ticket_types SET sold = sold + $2
     WHERE id = $1 AND (stock IS NULL OR sold + $2 <= stock)`,
    [ticketTypeId, quantity],
  );
  if (updatedCount === 1) {
    return;
  }
  const {remainingCount} = await queryRow<{remainingCount: number}>(
    transaction,
    'SELECT stock - sold AS remaining_count FROM ticket_types WHERE id = $1',
    [ticketTypeId],
  );
  throw createInsufficientStockError({ticketTypeId, quantity}, remainingCount);
}

/**
 * Locks rows in id order, so that concurrent callers cannot deadlock. Call it
 * once, late in the transaction: every sale of a ticket type waits for its row.
 */
export async function applyStockChanges(
  transaction: Transaction,
  changes: StockChange[],
): Promise<void> {
  const sortedChanges = changes.toSorted((a, b) =>
    a.ticketTypeId.localeCompare(b.ticketTypeId),
  );
  for (const change of sortedChanges) {
    await applyStockChange(transaction, change);
  }
}
