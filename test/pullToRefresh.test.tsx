import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {weekendPass} from '../dev/fake-api/fixtures';
import {createListResponse} from '../dev/fake-api/responses';
import {fakeApi, renderApp} from './renderApp';

it('reloads the stock when the Sell list is pulled down', async () => {
  await renderApp();
  await screen.findByText('412 left');
  fakeApi.setResponse(
    'GET /events/*/ticket-types',
    createListResponse([{...weekendPass, remainingCount: 400}]),
  );

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('400 left')).toBeVisible();
});
