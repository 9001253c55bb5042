import {useEffect} from 'react';
import {Animated, Easing, useAnimatedValue} from 'react-native';
import {ANIMATION_DURATION_MS} from '../styles';
import {useReduceMotion} from './useReduceMotion';

/** A value that runs from 0 to 1 on mount; it starts at 1 under Reduce Motion. */
export function useEntranceAnimation(): Animated.Value {
  const progress = useAnimatedValue(useReduceMotion() ? 1 : 0);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return progress;
}
