import {useListReadersQuery} from '../features/readers/readersApi';
import {useWorkspace} from '../hooks/useWorkspace';
import {NavigationCard} from './NavigationCard';

/** Names the reader that card payments go to. */
export function ReaderRow({onPress}: {onPress(): void}) {
  const {data, error} = useListReadersQuery({eventId: useWorkspace().event.id});

  function describeReader(): string {
    if (!data) {
      return error ? 'Couldn’t load the readers' : 'Loading…';
    }
    const readers = data.items;
    const reader =
      readers.length === 1 ? readers[0] : readers.find(item => item.isSelected);
    return reader?.label ?? (readers.length ? 'Not chosen yet' : 'None paired');
  }

  return (
    <NavigationCard
      icon="credit-card-wireless-outline"
      title="Card reader"
      subtitle={describeReader()}
      onPress={onPress}
    />
  );
}
