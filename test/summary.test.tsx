import {act, fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {summary} from '../dev/fake-api/afterSaleFixtures';
import {createProblemResponse, createResponse} from '../dev/fake-api/responses';
import {fakeApi, renderApp} from './renderApp';

const SUMMARY = 'GET /events/*/summary';
const NEW_NET = 'Net sales today, $90.00';

/** Shows a net of $70.00; every later request gets $90.00. */
async function openSummary() {
  fakeApi.setNextResponse(SUMMARY, createResponse(summary));
  fakeApi.setResponse(SUMMARY, createResponse({...summary, netCents: 9000}));
  await renderApp();
  const tab = await screen.findByText('Summary');
  const openedAtMs = Date.now();
  fireEvent.press(tab);
  await screen.findByLabelText('Net sales today, $70.00');
  return openedAtMs;
}

/** Steps of a second let other polled requests finish before their timeout. */
async function advanceSeconds(secondCount: number, shouldStop = () => false) {
  for (let index = 0; index < secondCount && !shouldStop(); index++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}

it('refreshes every 30 seconds', async () => {
  const openedAtMs = await openSummary();

  await advanceSeconds(30, () => fakeApi.listRequests(SUMMARY).length > 1);

  expect(await screen.findByLabelText(NEW_NET)).toBeVisible();
  expect(Date.now() - openedAtMs).toBeGreaterThanOrEqual(30_000);
});

it('does not refresh while another tab is in front', async () => {
  await openSummary();
  fireEvent.press(screen.getByText('Sell'));

  await advanceSeconds(60);

  expect(fakeApi.listRequests(SUMMARY)).toHaveLength(1);
});

it('refreshes at once when its tab returns', async () => {
  await openSummary();
  fireEvent.press(screen.getByText('Sell'));

  fireEvent.press(screen.getByText('Summary'));

  expect(await screen.findByLabelText(NEW_NET)).toBeVisible();
});

it('refreshes on a pull', async () => {
  await openSummary();

  pullToRefresh();

  expect(await screen.findByLabelText(NEW_NET)).toBeVisible();
});

it('keeps the figures and names their time when a refresh fails', async () => {
  await openSummary();
  fakeApi.setResponse(SUMMARY, createProblemResponse(500, 'internal_error'));

  pullToRefresh();

  expect(await screen.findByText(/figures are from .*9:41 AM/)).toBeVisible();
  expect(screen.getByLabelText('Net sales today, $70.00')).toBeVisible();
});
