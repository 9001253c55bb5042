import {act, fireEvent, screen} from '@testing-library/react-native';
import {OFFLINE_MESSAGE} from '../src/api/errorMessages';
import {renderApp} from './renderApp';

it('shortens the offline banner, but not its accessible name', async () => {
  const {device} = await renderApp({fontScale: 2});
  await screen.findByText('Weekend Pass');

  act(() => device.setConnected(false));

  expect(await screen.findByLabelText(OFFLINE_MESSAGE)).toHaveTextContent(
    'You’re offline',
  );
});

it.each([
  [1, 'Name, e-mail or order number'],
  [2, 'Name or order'],
])(
  'at a font scale of %d, the check-in search shows "%s"',
  async (fontScale, expectedPlaceholder) => {
    await renderApp({fontScale});

    fireEvent.press(await screen.findByText('Check-in'));

    expect(
      await screen.findByLabelText('Name, e-mail or order number'),
    ).toHaveProp('placeholder', expectedPlaceholder);
  },
);
