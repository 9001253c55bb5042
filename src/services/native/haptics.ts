import HapticFeedback, {type HapticEvent} from 'react-native-haptic-feedback';
import type {Haptics} from '../haptics';

const PULSE_GAP_MS = 90;

function createPulses(pulseCount: number, durationMs: number): HapticEvent[] {
  return Array.from({length: pulseCount}, (_, index) => ({
    type: 'continuous',
    time: index * (durationMs + PULSE_GAP_MS),
    duration: durationMs,
    intensity: 1,
  }));
}

// The library's success and warning presets are both two pulses of 20 to 40 ms
// on Android, too similar to tell apart without looking.
const patterns = {
  success: createPulses(1, 70),
  warning: createPulses(2, 120),
  error: createPulses(3, 200),
};

export const haptics: Haptics = {
  trigger(feedback) {
    if (feedback === 'selection') {
      HapticFeedback.trigger('selection');
    } else {
      HapticFeedback.triggerPattern(patterns[feedback], {
        enableVibrateFallback: true,
      });
    }
  },
};
