import {getProblem} from '../../api/apiError';
import type {AppStartListening} from '../../redux/store';
import {selectCartCorrections} from '../cart/cartSlice';
import {checkoutApi} from './checkoutApi';

/** The catalog and the quote each reveal changes that make the other stale. */
export function addQuoteListeners(startListening: AppStartListening) {
  const {invalidateTags} = checkoutApi.util;

  startListening({
    matcher: checkoutApi.endpoints.getQuote.matchRejected,
    effect: ({payload: error}, {dispatch}) => {
      if (getProblem(error)?.code === 'ticket_type_unavailable') {
        dispatch(invalidateTags(['TicketType']));
      }
    },
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectCartCorrections(state).length >
      selectCartCorrections(previousState).length,
    effect: (_action, {dispatch}) => {
      dispatch(invalidateTags(['Quote']));
    },
  });
}
