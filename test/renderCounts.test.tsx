import {act, fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {guest, session, weekendPass} from '../dev/fake-api/fixtures';
import {createListResponse} from '../dev/fake-api/responses';
import {fakeApi, renderApp} from './renderApp';

/** The test window shows 9 rows; the list also keeps a few beyond its edge. */
const MAX_MOUNTED_ROW_COUNT = 20;

function createItems(count: number, createItem) {
  return Array.from({length: count}, (_, index) => createItem(index));
}

const ticketTypes = createItems(2000, index => ({
  ...weekendPass,
  id: `tier-${index}`,
  name: `Tier ${index}`,
}));
const ticketTypeIds = ticketTypes.map(({id}) => id);
const guests = createItems(500, index => ({
  ...guest,
  id: `guest-${index}`,
  name: `Guest ${index}`,
  ticketTypeIds: index === 0 ? ticketTypeIds : [],
}));
const sessions = createItems(1000, index => ({
  ...session,
  id: `session-${index}`,
  title: `Session ${index}`,
}));

beforeEach(async () => {
  fakeApi.setResponse(
    'GET /events/*/ticket-types',
    createListResponse(ticketTypes),
  );
  fakeApi.setResponse('GET /events/*/guests', createListResponse(guests));
  fakeApi.setResponse('GET /events/*/sessions', createListResponse(sessions));
  await renderApp();
  await screen.findByText('Tier 0');
});

/** Every component shows text, so the texts that render identify the components that do. */
async function listRenderedTexts(action: () => void) {
  await screen.findByText('DK');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const renderSpy = jest.spyOn(Text.prototype, 'render');
  await act(async () => action());
  const texts = renderSpy.mock.contexts.map(({props}) =>
    [props.children].flat().join(''),
  );
  renderSpy.mockRestore();
  // Icons are text too, in Unicode's private use area.
  return texts.filter(text => /^[\x20-\x7e]+$/.test(text));
}

it('mounts only the visible rows of 2,000 ticket types', () => {
  expect(screen.getAllByText(/^Tier \d+$/).length).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );
});

it('mounts only the visible cards of 500 guests', async () => {
  fireEvent.press(screen.getByText('Guests'));

  const cards = await screen.findAllByText(/^Guest \d+$/);

  expect(cards.length).toBeLessThan(2 * MAX_MOUNTED_ROW_COUNT);
});

it('mounts only the visible rows of 1,000 sessions', async () => {
  fireEvent.press(screen.getByText('Schedule'));

  const rows = await screen.findAllByText(/^Session \d+$/);

  expect(rows.length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

it('mounts only the visible rows of a guest with 2,000 ticket types', async () => {
  fireEvent.press(screen.getByText('Guests'));
  fireEvent.press(await screen.findByText('Guest 0'));

  const rows = await screen.findAllByText(/^Tier \d+$/);

  expect(rows.length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

it('renders only the row and the checkout bar, once each, when a ticket is added', async () => {
  const texts = await listRenderedTexts(() =>
    fireEvent.press(screen.getByText('Tier 3')),
  );

  const rowTexts = ['Tier 3', '$120.00', '412 left', '1'];
  const checkoutBarTexts = ['1', 'Checkout', '$120.00'];
  expect(texts).toEqual([...rowTexts, ...checkoutBarTexts]);
});

it('renders no guest or session when a ticket is added', async () => {
  fireEvent.press(screen.getByText('Schedule'));
  await screen.findByText('Session 0');
  fireEvent.press(screen.getByText('Guests'));
  fireEvent.press(await screen.findByText('Guest 0'));
  const row = await screen.findByText('Tier 3');

  const texts = await listRenderedTexts(() => fireEvent.press(row));

  expect(new Set(texts)).toEqual(
    new Set(['Tier 3', '$120.00', '412 left', '1', 'Checkout']),
  );
});
