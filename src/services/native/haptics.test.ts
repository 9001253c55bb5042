import HapticFeedback from 'react-native-haptic-feedback';
import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({triggerPattern: jest.fn()}));

test.each([
  ['success', 1],
  ['warning', 2],
  ['error', 3],
])('%s feedback has %i pulses', (feedback, pulseCount) => {
  haptics.trigger(feedback);
  const [pulses] = HapticFeedback.triggerPattern.mock.lastCall;
  expect(pulses).toHaveLength(pulseCount);
});
