import type {TicketType} from '../../api/generatedApi';
import {MAX_LINE_QUANTITY, type CartLine, type CartState} from './cartState';

// The functions that take `state` mutate a reducer's draft.

export function getMaxQuantity({
  remainingCount,
}: Pick<TicketType, 'remainingCount'>): number {
  return Math.min(remainingCount ?? MAX_LINE_QUANTITY, MAX_LINE_QUANTITY);
}

export function getLineDetails({
  name,
  priceCents,
  requiresHolder,
  hasWaiver,
}: TicketType) {
  return {name, priceCents, requiresHolder, hasWaiver};
}

export function findLine(
  state: CartState,
  ticketTypeId: string,
): CartLine | undefined {
  return state.lines.find(line => line.ticketTypeId === ticketTypeId);
}

/** Keeps one holder per ticket, and removes the line at a `quantity` of 0. */
export function setLineQuantity(
  state: CartState,
  line: CartLine,
  quantity: number,
): void {
  if (quantity <= 0) {
    state.lines.splice(state.lines.indexOf(line), 1);
    return;
  }
  line.quantity = Math.min(quantity, MAX_LINE_QUANTITY);
  const holderCount = line.requiresHolder ? line.quantity : 0;
  line.holders.splice(holderCount);
  while (line.holders.length < holderCount) {
    line.holders.push({name: '', email: ''});
  }
}

export function limitLineToStock(
  state: CartState,
  line: CartLine,
  remainingCount: number,
): void {
  if (line.quantity > remainingCount) {
    state.corrections.push({type: 'shortage', name: line.name, remainingCount});
    setLineQuantity(state, line, remainingCount);
  }
}

/** Updates `line` to match `ticketType`, which is undefined when it is no longer on sale. */
export function correctLine(
  state: CartState,
  line: CartLine,
  ticketType: TicketType | undefined,
): void {
  if (!ticketType) {
    state.corrections.push({type: 'unavailable', name: line.name});
    setLineQuantity(state, line, 0);
    return;
  }
  const {name, priceCents, remainingCount} = ticketType;
  if (priceCents !== line.priceCents && remainingCount !== 0) {
    state.corrections.push({type: 'repriced', name, priceCents});
  }
  Object.assign(line, getLineDetails(ticketType));
  setLineQuantity(state, line, line.quantity);
  limitLineToStock(state, line, getMaxQuantity(ticketType));
}
