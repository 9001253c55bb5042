import {fireEvent, screen} from '@testing-library/react-native';
import {fakeApi} from './renderApp';

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
}

export function listIdempotencyKeys(route: string) {
  return fakeApi
    .listRequests(route)
    .map(({headers}) => headers['idempotency-key']);
}
