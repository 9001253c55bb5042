import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Provided once by the app, so that components know the setting on mount. */
export const ReduceMotionContext = createContext(false);

export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}

export function useSystemReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
