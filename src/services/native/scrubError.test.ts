import {scrubError} from './scrubError';

const serialize = error =>
  JSON.stringify(error, Object.getOwnPropertyNames(error));

test('drops the message', () => {
  const error = new TypeError('No ticket for Ana Reyes <ana@example.com>');
  expect(serialize(scrubError(error))).not.toMatch(/Reyes|ana@/);
});

test('drops message lines that look like stack frames', () => {
  const error = new Error('Not found\n    at Ana Reyes');
  expect(serialize(scrubError(error))).not.toContain('Reyes');
});

test('drops attached properties such as the request', () => {
  const error = Object.assign(new Error('Request failed'), {
    config: {headers: {Authorization: 'Bearer secret'}},
  });
  expect(scrubError(error)).not.toHaveProperty('config');
});

test('keeps the stack frames', () => {
  const frame = '    at addTicket (address at main.jsbundle:1:5021)';
  const error = new RangeError('Invalid quantity');
  error.stack = `RangeError: Invalid quantity\n${frame}`;
  expect(scrubError(error).stack).toBe(`Error: RangeError\n${frame}`);
});

test('keeps the error code', () => {
  const error = Object.assign(new Error('In use'), {
    code: 'device/camera-already-in-use',
  });
  expect(scrubError(error).message).toBe(
    'Error (device/camera-already-in-use)',
  );
});

test('drops a code that could be personal or card data', () => {
  const error = Object.assign(new Error(), {code: '4242424242424242'});
  expect(scrubError(error).message).toBe('Error');
});

test('reports only the type of a thrown value that is not an error', () => {
  expect(scrubError('ana@example.com').message).toBe('Thrown string');
});
