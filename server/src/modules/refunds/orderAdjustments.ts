/**
 * A subquery with the `money_movements` that followed an order's sale. `orderIdExpression`
 * is SQL. The view finds refunds through an index by their id, not by their order's.
 */
export function buildAdjustmentsQuery(orderIdExpression: string): string {
  return `
    SELECT * FROM money_movements
    WHERE order_id = ${orderIdExpression} AND kind <> 'sale' AND refund_id IS NULL
    UNION ALL
    SELECT movement.* FROM refunds,
      LATERAL (SELECT * FROM money_movements WHERE refund_id = refunds.id OFFSET 0) AS movement
    WHERE refunds.order_id = ${orderIdExpression}`;
}
