import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {rememberEnhancer, rememberReducer} from 'redux-remember';
import {baseApi} from '../api/baseApi';
import {addCartListeners} from '../features/cart/cartListeners';
import {cartSlice} from '../features/cart/cartSlice';
import {addPaymentListeners} from '../features/checkout/paymentListeners';
import {paymentSlice} from '../features/checkout/paymentSlice';
import {addQuoteListeners} from '../features/checkout/quoteListeners';
import {addConnectionListeners} from '../features/connection/connectionListeners';
import {connectionSlice} from '../features/connection/connectionSlice';
import {selectionSlice} from '../features/selection/selectionSlice';
import {addSessionListeners} from '../features/session/sessionListeners';
import {sessionSlice} from '../features/session/sessionSlice';
import {unconfirmedRequestsSlice} from '../features/unconfirmedRequests/unconfirmedRequestsSlice';
import type {Services} from '../services';
import {toError} from '../utils/toError';
import {
  parseState,
  SAVED_SLICE_NAMES,
  serializeState,
  STORAGE_KEY_PREFIX,
} from './savedState';

const rootReducer = combineSlices(
  baseApi,
  cartSlice,
  connectionSlice,
  paymentSlice,
  selectionSlice,
  sessionSlice,
  unconfirmedRequestsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppStartListening = TypedStartListening<
  RootState,
  AppDispatch,
  Services
>;

/** Thunks, listeners and the base query receive `services` as their extra argument. */
export function createStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
    onError: error => services.crashReporter.recordError(toError(error)),
  });
  addCartListeners(listeners.startListening);
  addConnectionListeners(listeners.startListening);
  addPaymentListeners(listeners.startListening);
  addQuoteListeners(listeners.startListening);
  addSessionListeners(listeners.startListening);

  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // These development checks walk the whole catalog on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().concat(
        rememberEnhancer(services.keyValueStorage, SAVED_SLICE_NAMES, {
          prefix: STORAGE_KEY_PREFIX,
          persistWholeStore: true,
          serialize: serializeState,
          unserialize: parseState,
          // The original message can quote saved data, such as a holder's name.
          errorHandler: ({name}) =>
            services.crashReporter.recordError(
              new Error(`Saved state: ${name}`),
            ),
        }),
      ),
  });
}
