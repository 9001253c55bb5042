import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles';

interface Props<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  /** Keep its identity stable, or every visible row renders again with the list. */
  renderItem(item: Item): ReactElement;
  /** The list scrolls to the top when this changes; pass the search text or filter. */
  resetKey?: string;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list or grid of cards, with the screen padding and gaps applied. */
export function List<Item>({
  renderItem,
  resetKey,
  ref,
  ...listProps
}: Props<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current!);

  useEffect(() => {
    if (resetKey !== undefined) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [resetKey]);

  const renderCell = useCallback(
    ({item}: {item: Item}) => (
      <View style={styles.cell}>{renderItem(item)}</View>
    ),
    [renderItem],
  );
  return (
    <FlashList
      ref={listRef}
      renderItem={renderCell}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default anchors the first visible row, which hides results above it after a search.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.headerAndFooter}
      ListFooterComponentStyle={styles.headerAndFooter}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.xl - spacing.md / 2},
  cell: {
    flexGrow: 1,
    paddingHorizontal: spacing.md / 2,
    paddingBottom: spacing.md,
  },
  headerAndFooter: {paddingHorizontal: spacing.md / 2},
});
