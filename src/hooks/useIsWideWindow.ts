import {useWindowDimensions} from 'react-native';
import {sizes} from '../styles';

/** True when the window has room for the catalog and the cart side by side. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= sizes.wideWindowWidth;
}
