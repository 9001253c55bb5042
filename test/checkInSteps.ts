import {fireEvent, screen} from '@testing-library/react-native';
import {createResponse} from '../dev/fake-api/responses';
import {createCheckIn} from '../dev/fake-api/saleFixtures';
import {FakeDevice} from '../dev/fakeDevice';
import {fakeApi, renderApp} from './renderApp';

export const CHECK_INS = 'POST /events/*/check-ins';

export async function openCheckIn({
  result = 'valid',
  cameraPermission = 'granted',
} = {}) {
  const device = new FakeDevice();
  device.cameraPermission = cameraPermission;
  fakeApi.setResponse(CHECK_INS, createResponse(createCheckIn(result)));
  await renderApp({device});
  fireEvent.press(await screen.findByText('Check-in'));
  await screen.findByLabelText('3,412 of 8,950 checked in');
  return device;
}

export function listScans() {
  return fakeApi.listRequests(CHECK_INS).map(request => request.body);
}
