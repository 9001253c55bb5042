import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from './Button';

it('ignores a second tap while the first is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Pay" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a tap once the previous one has settled', async () => {
  const onPress = jest.fn(async () => {});
  render(<Button label="Pay" onPress={onPress} />);

  await act(async () => fireEvent.press(screen.getByRole('button')));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(2);
});
