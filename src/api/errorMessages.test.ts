import {getErrorMessage} from './errorMessages';

const problem = {title: 'Conflict', status: 409, detail: 'Technical detail.'};

it('names the remaining stock', () => {
  expect(
    getErrorMessage({
      ...problem,
      code: 'insufficient_stock',
      remainingCount: 1,
    }),
  ).toBe('Only 1 left');
});

it('says "Sold out" when no stock remains', () => {
  expect(
    getErrorMessage({
      ...problem,
      code: 'insufficient_stock',
      remainingCount: 0,
    }),
  ).toBe('Sold out');
});

it('shows no technical detail for a code from a newer server', () => {
  expect(getErrorMessage({...problem, code: 'new_code'})).toBe(
    'Something went wrong. Try again.',
  );
});
