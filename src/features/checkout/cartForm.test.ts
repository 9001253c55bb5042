import {cartSlice} from '../cart/cartSlice';
import {countUnaddressedWaivers, validateCart} from './cartForm';

function createCart(holders, customerEmail = '') {
  const line = {
    ticketTypeId: 'workshop',
    name: 'Stunt Workshop',
    priceCents: 4500,
    requiresHolder: true,
    hasWaiver: true,
    quantity: holders.length,
    holders: holders.map(holder => ({name: 'Ana', email: '', ...holder})),
  };
  return {...cartSlice.getInitialState(), lines: [line], customerEmail};
}

describe('validateCart', () => {
  it('accepts an 80-character name and no addresses', () => {
    expect(validateCart(createCart([{name: 'a'.repeat(80)}])).size).toBe(0);
  });

  it.each([
    ['a name of spaces', {name: '  '}, 'workshop.0.name'],
    ['an 81-character name', {name: 'a'.repeat(81)}, 'workshop.0.name'],
    ['an incomplete address', {email: 'ana@'}, 'workshop.0.email'],
  ])('rejects %s', (_description, holder, field) => {
    expect([...validateCart(createCart([holder])).keys()]).toEqual([field]);
  });

  it('lists errors in the order of the form', () => {
    const errors = validateCart(createCart([{}, {name: ''}], 'ana'));
    expect([...errors.keys()]).toEqual(['workshop.1.name', 'customerEmail']);
  });
});

describe('countUnaddressedWaivers', () => {
  it('counts the holders without an address', () => {
    const cart = createCart([{email: 'ana@example.com'}, {}]);
    expect(countUnaddressedWaivers(cart)).toBe(1);
  });

  it('counts none when the customer has an address', () => {
    const cart = createCart([{}], 'ana@example.com');
    expect(countUnaddressedWaivers(cart)).toBe(0);
  });
});
