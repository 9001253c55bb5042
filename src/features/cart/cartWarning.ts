import type {RootState} from '../../redux/store';
import {formatCount} from '../../utils/text';
import {selectCart, selectTicketCount} from './cartSlice';

/** What the user loses by an action that clears the cart. */
export function selectClearCartWarning(state: RootState): string {
  const warning = `This clears ${formatCount(selectTicketCount(state), 'ticket')} from the cart.`;
  return selectCart(state).checkout
    ? `${warning} A payment was started: look up the order before charging again.`
    : warning;
}
