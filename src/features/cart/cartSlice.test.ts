import {photoOp, vipPass, weekendPass} from '../../../dev/fake-api/fixtures';
import {eventChanged} from '../selection/selectionSlice';
import {sessionExpired} from '../session/sessionSlice';
import {
  cartSlice,
  catalogLoaded,
  checkoutChanged,
  holderChanged,
  quantityChanged,
  stockShortageReported,
  ticketAdded,
} from './cartSlice';
import {MAX_LINE_COUNT} from './cartState';

function reduceActions(...actions) {
  return actions.reduce(cartSlice.reducer, cartSlice.getInitialState());
}

function addTickets(ticketType, count: number) {
  return Array(count).fill(ticketAdded(ticketType));
}

describe('quantity', () => {
  it('stops at 20 per line', () => {
    const cart = reduceActions(...addTickets(weekendPass, 21));

    expect(cart.lines[0].quantity).toBe(20);
  });

  it('stops at the remaining stock', () => {
    const cart = reduceActions(...addTickets(photoOp, 3));

    expect(cart.lines[0].quantity).toBe(2);
  });

  it('refuses a sold-out ticket type', () => {
    expect(reduceActions(ticketAdded(vipPass)).lines).toEqual([]);
  });

  it('removes the line at zero', () => {
    const cart = reduceActions(
      ticketAdded(weekendPass),
      quantityChanged({ticketTypeId: weekendPass.id, quantity: 0}),
    );

    expect(cart.lines).toEqual([]);
  });

  it('refuses a line beyond the limit and says so', () => {
    const cart = reduceActions(
      ...Array.from({length: MAX_LINE_COUNT + 1}, (_, index) =>
        ticketAdded({...weekendPass, id: `id-${index}`}),
      ),
    );

    expect(cart.lines).toHaveLength(MAX_LINE_COUNT);
    expect(cart.corrections).toEqual([
      {type: 'cartFull', name: 'Weekend Pass'},
    ]);
  });

  it('shrinks to the count in a stock refusal', () => {
    const cart = reduceActions(
      ...addTickets(weekendPass, 3),
      stockShortageReported({ticketTypeId: weekendPass.id, remainingCount: 1}),
    );

    expect(cart.lines[0].quantity).toBe(1);
  });
});

describe('holders', () => {
  it('keeps typed names when a ticket is added', () => {
    const cart = reduceActions(
      ticketAdded(photoOp),
      holderChanged({
        ticketTypeId: photoOp.id,
        index: 0,
        changes: {name: 'Priya'},
      }),
      ticketAdded(photoOp),
    );

    expect(cart.lines[0].holders.map(holder => holder.name)).toEqual([
      'Priya',
      '',
    ]);
  });

  it('adds holders when a ticket type starts to require them', () => {
    const cart = reduceActions(
      ...addTickets(weekendPass, 2),
      catalogLoaded([{...weekendPass, requiresHolder: true}]),
    );

    expect(cart.lines[0].holders).toHaveLength(2);
  });
});

describe('catalog changes', () => {
  it('leaves the cart identical when nothing changed', () => {
    const cart = reduceActions(ticketAdded(photoOp));

    expect(cartSlice.reducer(cart, catalogLoaded([photoOp]))).toBe(cart);
  });

  it('removes every line that has sold out', () => {
    const cart = reduceActions(
      ticketAdded(weekendPass),
      ticketAdded(photoOp),
      catalogLoaded(
        [weekendPass, photoOp].map(item => ({...item, remainingCount: 0})),
      ),
    );

    expect(cart.lines).toEqual([]);
  });

  it('keeps a line whose own order reserved the last tickets', () => {
    const cart = reduceActions(
      ticketAdded(photoOp),
      checkoutChanged({
        idempotencyKey: 'key',
        request: {lines: [], expectedTotalCents: 0},
        userId: 'user',
        orderId: 'order',
      }),
      catalogLoaded([{...photoOp, remainingCount: 0}]),
    );

    expect(cart.lines).toHaveLength(1);
  });
});

describe('lifetime', () => {
  it('ends when the event changes', () => {
    const cart = reduceActions(
      ticketAdded(weekendPass),
      eventChanged({organizationId: 'organization', eventId: 'event'}),
    );

    expect(cart.lines).toEqual([]);
  });

  it('outlasts the session', () => {
    expect(
      reduceActions(ticketAdded(weekendPass), sessionExpired()).lines,
    ).toHaveLength(1);
  });
});
