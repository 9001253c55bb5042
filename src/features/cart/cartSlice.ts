import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {TicketType} from '../../api/generatedApi';
import {eventChanged} from '../selection/selectionSlice';
import {signedOut} from '../session/sessionSlice';
import {
  correctLine,
  findLine,
  getLineDetails,
  getMaxQuantity,
  limitLineToStock,
  setLineQuantity,
} from './cartLines';
import {
  MAX_LINE_COUNT,
  type CartState,
  type Checkout,
  type Holder,
} from './cartState';

type LineAction<Payload> = PayloadAction<{ticketTypeId: string} & Payload>;

const initialState: CartState = {
  lines: [],
  customerEmail: '',
  promoCode: '',
  corrections: [],
  checkout: null,
};

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    ticketAdded(state, {payload: ticketType}: PayloadAction<TicketType>) {
      const line = findLine(state, ticketType.id);
      if ((line?.quantity ?? 0) >= getMaxQuantity(ticketType)) {
        return;
      }
      if (line) {
        setLineQuantity(state, line, line.quantity + 1);
        return;
      }
      if (state.lines.length >= MAX_LINE_COUNT) {
        state.corrections.push({type: 'cartFull', name: ticketType.name});
        return;
      }
      state.lines.push({
        ticketTypeId: ticketType.id,
        ...getLineDetails(ticketType),
        quantity: 1,
        holders: ticketType.requiresHolder ? [{name: '', email: ''}] : [],
      });
    },
    quantityChanged(state, {payload}: LineAction<{quantity: number}>) {
      const line = findLine(state, payload.ticketTypeId);
      if (line) {
        setLineQuantity(state, line, payload.quantity);
      }
    },
    holderChanged(
      state,
      {payload}: LineAction<{index: number; changes: Partial<Holder>}>,
    ) {
      const holder = findLine(state, payload.ticketTypeId)?.holders[
        payload.index
      ];
      if (holder) {
        Object.assign(holder, payload.changes);
      }
    },
    customerEmailChanged(state, {payload: email}: PayloadAction<string>) {
      state.customerEmail = email;
    },
    promoCodeChanged(state, {payload: code}: PayloadAction<string>) {
      state.promoCode = code;
    },
    checkoutChanged(
      state,
      {payload: checkout}: PayloadAction<Checkout | null>,
    ) {
      state.checkout = checkout;
    },
    /** The server refused the cart with `insufficient_stock`. */
    stockShortageReported(
      state,
      {payload}: LineAction<{remainingCount: number}>,
    ) {
      const line = findLine(state, payload.ticketTypeId);
      if (line) {
        limitLineToStock(state, line, payload.remainingCount);
      }
    },
    catalogLoaded(state, {payload: ticketTypes}: PayloadAction<TicketType[]>) {
      // An open order has fixed its prices, and its own reservation lowers the stock.
      if (state.checkout) {
        return;
      }
      for (const line of [...state.lines]) {
        correctLine(
          state,
          line,
          ticketTypes.find(({id}) => id === line.ticketTypeId),
        );
      }
    },
    correctionsDismissed(state) {
      state.corrections = [];
    },
    cartCleared: () => initialState,
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(eventChanged, signedOut), () => initialState);
  },
  selectors: {
    selectCart: state => state,
    selectCartCorrections: state => state.corrections,
    selectQuantity: (state, ticketTypeId: string) =>
      findLine(state, ticketTypeId)?.quantity ?? 0,
    selectTicketCount: state =>
      state.lines.reduce((sum, line) => sum + line.quantity, 0),
    selectSubtotalCents: state =>
      state.lines.reduce(
        (sum, line) => sum + line.quantity * line.priceCents,
        0,
      ),
  },
});

export const {
  ticketAdded,
  quantityChanged,
  holderChanged,
  customerEmailChanged,
  promoCodeChanged,
  checkoutChanged,
  stockShortageReported,
  catalogLoaded,
  correctionsDismissed,
  cartCleared,
} = cartSlice.actions;

export const {
  selectCart,
  selectCartCorrections,
  selectQuantity,
  selectTicketCount,
  selectSubtotalCents,
} = cartSlice.selectors;
