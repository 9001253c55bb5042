import {useState} from 'react';

/** The state of a dialog that creates an item, or edits `item`. */
export function useEditor<Item>() {
  const [state, setState] = useState<{item?: Item} | null>(null);
  return {
    isOpen: state !== null,
    item: state?.item,
    openNew: () => setState({}),
    openItem: (item: Item) => setState({item}),
    close: () => setState(null),
  };
}
