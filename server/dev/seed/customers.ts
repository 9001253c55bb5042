import type {FakeCard} from '../processors/fakeCardToken.ts';

const FIRST_NAMES = [
  'Priya',
  'Leo',
  'Amara',
  'José',
  'Hannah',
  'Kenji',
  'Zoë',
  'Marcus',
  'Sofia',
  'Omar',
  'Elena',
  'Tobias',
  'Mei',
  'Callum',
  'Nadia',
  'Diego',
  'Freya',
];

const LAST_NAMES = [
  'Raman',
  'Brandt',
  'Nwosu',
  'Álvarez',
  'Whitfield',
  'Mori',
  'O’Connell',
  'Bell',
  'Marchetti',
  'Haddad',
  'Petrova',
  'Lund',
  'Chen',
  'Fraser',
  'Karimi',
  'Santos',
  'Nyström',
  'Adeyemi',
  'Park',
];

export interface Customer {
  email: string;
  card: FakeCard;
  /** The customer's own name first, then relatives'. */
  getHolderName(ticketIndex: number): string;
}

function removeSymbols(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[^a-z]/gi, '')
    .toLowerCase();
}

/** The same `index` gives the same customer. The lists' lengths are coprime, so names do not repeat. */
export function createCustomer(index: number): Customer {
  const getFirstName = (ticketIndex: number) =>
    FIRST_NAMES[(index + ticketIndex * 5) % FIRST_NAMES.length] ?? '';
  const lastName = LAST_NAMES[index % LAST_NAMES.length] ?? '';
  return {
    email: `${removeSymbols(getFirstName(0))}.${removeSymbols(lastName)}@example.com`,
    card: {
      brand: index % 3 === 1 ? 'mastercard' : 'visa',
      last4: String(1000 + ((index * 2713 + 881) % 9000)),
    },
    getHolderName: ticketIndex => `${getFirstName(ticketIndex)} ${lastName}`,
  };
}
