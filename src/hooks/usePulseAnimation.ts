import {useEffect} from 'react';
import {Animated, useAnimatedValue} from 'react-native';
import {useReduceMotion} from './useReduceMotion';

const HALF_PERIOD_MS = 900;

/** A value that oscillates between 1 and `minValue`; it stays 1 under Reduce Motion. */
export function usePulseAnimation(
  minValue: number,
  isEnabled = true,
): Animated.Value {
  const value = useAnimatedValue(1);
  const isMotionReduced = useReduceMotion();

  useEffect(() => {
    if (!isEnabled || isMotionReduced) {
      return;
    }
    const steps = [minValue, 1].map(toValue =>
      Animated.timing(value, {
        toValue,
        duration: HALF_PERIOD_MS,
        useNativeDriver: true,
      }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => {
      animation.stop();
      value.setValue(1);
    };
  }, [isEnabled, isMotionReduced, minValue, value]);

  return value;
}
