import type {AppStartListening} from '../../redux/store';
import {catalogApi} from '../catalog/catalogApi';
import {selectSelection} from '../selection/selectionSlice';
import {catalogLoaded} from './cartSlice';

export function addCartListeners(startListening: AppStartListening) {
  startListening({
    matcher: catalogApi.endpoints.listTicketTypes.matchFulfilled,
    effect: ({payload, meta}, {dispatch, getState}) => {
      // A response for the previous event can arrive after a switch.
      if (
        meta.arg.originalArgs.eventId === selectSelection(getState())?.eventId
      ) {
        dispatch(catalogLoaded(payload.items));
      }
    },
  });
}
