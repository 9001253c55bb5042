import {useWindowDimensions} from 'react-native';
import {useIsWideWindow} from '../../hooks/useIsWideWindow';
import {sizes, spacing} from '../../styles';

/** How many cards of `minCardWidth` fit beside the cart panel. Large text widens the cards. */
export function useColumnCount(minCardWidth: number): number {
  const {width, fontScale} = useWindowDimensions();
  const panelWidth = useIsWideWindow() ? sizes.cartPanelWidth : 0;
  const availableWidth = width - panelWidth - 2 * spacing.xl + spacing.md;
  const columnWidth = minCardWidth * Math.max(fontScale, 1) + spacing.md;
  return Math.max(Math.floor(availableWidth / columnWidth), 1);
}
