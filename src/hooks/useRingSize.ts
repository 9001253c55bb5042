import {useWindowDimensions} from 'react-native';

const TALL_WINDOW_HEIGHT = 720;

/** The `size` of a full-screen StatusRings, which leaves room for text on a small phone. */
export function useRingSize(): number {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale >= TALL_WINDOW_HEIGHT ? 208 : 132;
}
