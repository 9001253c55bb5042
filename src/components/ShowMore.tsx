import {useState, type ReactNode} from 'react';
import {formatInteger} from '../utils/text';
import {Button} from './Button';

const PAGE_SIZE = 25;

interface Props<Item> {
  items: Item[];
  initialCount: number;
  children(shownItems: Item[]): ReactNode;
}

/** Renders the first `initialCount` items and adds a page per tap, for a long list inside a scroll view. */
export function ShowMore<Item>({items, initialCount, children}: Props<Item>) {
  const [shownCount, setShownCount] = useState(initialCount);
  const hiddenCount = items.length - shownCount;
  return (
    <>
      {children(items.slice(0, shownCount))}
      {hiddenCount > 0 && (
        <Button
          label={
            hiddenCount > PAGE_SIZE
              ? `Show ${PAGE_SIZE} of ${formatInteger(hiddenCount)} more`
              : `Show ${hiddenCount} more`
          }
          variant="link"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
