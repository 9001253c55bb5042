import {z} from 'zod';
import {cartStateSchema} from '../features/cart/cartState';
import {selectionStateSchema} from '../features/selection/selectionSlice';
import type {AppThunk} from './store';

/** Raise this with any incompatible change to the slices below; older data is then discarded. */
const SAVED_STATE_VERSION = 1;

/** Everything that the device stores, apart from the token. */
const savedSlicesSchema = z.object({
  selection: selectionStateSchema,
  cart: cartStateSchema,
});

export type SavedSlices = z.infer<typeof savedSlicesSchema>;

const savedStateSchema = savedSlicesSchema.extend({
  version: z.literal(SAVED_STATE_VERSION),
});

export const SAVED_SLICE_NAMES = savedSlicesSchema.keyof().options;
export const STORAGE_KEY_PREFIX = 'foyer.';
/** redux-remember's key for the slices, which it saves in one write. */
export const STORAGE_KEY = `${STORAGE_KEY_PREFIX}rootState`;

export function serializeState(state: SavedSlices): string {
  const slices = Object.fromEntries(
    SAVED_SLICE_NAMES.map(name => [name, state[name]]),
  );
  return JSON.stringify({version: SAVED_STATE_VERSION, ...slices});
}

/** Throws on corrupt data or another version, and the store keeps its initial state. */
export function parseState(json: string): SavedSlices {
  return savedStateSchema.parse(JSON.parse(json));
}

/** The automatic save is throttled; await this before a request that a restart must resume. */
export function saveState(): AppThunk<Promise<void>> {
  return (_dispatch, getState, {keyValueStorage}) =>
    keyValueStorage.setItem(STORAGE_KEY, serializeState(getState()));
}
