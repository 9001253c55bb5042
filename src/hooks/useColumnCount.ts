import {useWindowDimensions} from 'react-native';
import {sizes, spacing} from '../styles';
import {useIsWideWindow} from './useIsWideWindow';

/** How many cards of `minCardWidth` fit in a full-width screen. Large text widens the cards. */
export function useColumnCount(
  minCardWidth: number,
  {hasCartPanel = false} = {},
): number {
  const {width, fontScale} = useWindowDimensions();
  const isWideWindow = useIsWideWindow();
  const panelWidth = hasCartPanel && isWideWindow ? sizes.cartPanelWidth : 0;
  const availableWidth = width - panelWidth - 2 * spacing.xl + spacing.md;
  const columnWidth = minCardWidth * Math.max(fontScale, 1) + spacing.md;
  return Math.max(Math.floor(availableWidth / columnWidth), 1);
}
