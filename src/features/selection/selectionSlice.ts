import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {signedOut} from '../session/sessionSlice';

const selectionSchema = z.object({
  organizationId: z.string(),
  eventId: z.string(),
});
export type Selection = z.infer<typeof selectionSchema>;

export const selectionStateSchema = z.object({
  current: selectionSchema.nullable(),
});

const initialState: z.infer<typeof selectionStateSchema> = {current: null};

/** The organization and event change together, once an event has been chosen. */
export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    /** Also clears the cart. */
    eventChanged(state, {payload: selection}: PayloadAction<Selection>) {
      state.current = selection;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {selectSelection: state => state.current},
});

export const {eventChanged} = selectionSlice.actions;
export const {selectSelection} = selectionSlice.selectors;
