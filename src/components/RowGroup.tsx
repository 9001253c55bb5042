import {Fragment, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../styles';
import {Card} from './Card';
import {Divider} from './Divider';

interface Props<Item> {
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
}

/** A card of rows with dividers between them. */
export function RowGroup<Item extends {id: string | number}>({
  items,
  renderItem,
}: Props<Item>) {
  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingVertical: 14},
});
