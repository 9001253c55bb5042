import type {Reader} from '../api/generatedApi';
import {
  useListReadersQuery,
  useSelectReaderMutation,
} from '../features/readers/readersApi';
import {useWorkspace} from '../hooks/useWorkspace';
import {EmptyState} from './EmptyState';
import {ErrorNotice} from './ErrorNotice';
import {NavigationCard} from './NavigationCard';
import {QueryState} from './QueryState';
import {createRefetchAction} from './refetchAction';
import {ScrollContent} from './ScrollContent';

const STATUS_LABELS: Record<Reader['status'], string> = {
  online: 'Online',
  offline: 'Offline',
  unknown: 'Paired',
};

/** The event's card readers. The server remembers the choice for this sign-in. */
export function ReaderList({onSelected}: {onSelected(readerId: string): void}) {
  const eventId = useWorkspace().event.id;
  const query = useListReadersQuery(
    {eventId},
    {refetchOnMountOrArgChange: true},
  );
  const [selectReader, {isLoading, error}] = useSelectReaderMutation();

  async function chooseReader(readerId: string) {
    const result = await selectReader({eventId, body: {readerId}});
    if (!result.error) {
      onSelected(readerId);
    }
  }

  return (
    <QueryState query={query}>
      {({items: readers}) =>
        readers.length === 0 ? (
          <EmptyState
            icon="credit-card-wireless-off-outline"
            title="No reader is paired"
            message="An admin can pair one in the console. Until then, enter cards by hand."
            action={createRefetchAction(query)}
          />
        ) : (
          <ScrollContent>
            <ErrorNotice error={error} />
            {readers.map(reader => (
              <NavigationCard
                key={reader.id}
                icon={
                  reader.status === 'offline'
                    ? 'credit-card-wireless-off-outline'
                    : 'credit-card-wireless-outline'
                }
                title={reader.label}
                subtitle={STATUS_LABELS[reader.status]}
                isSelected={reader.isSelected}
                isDisabled={isLoading}
                onPress={() => chooseReader(reader.id)}
              />
            ))}
          </ScrollContent>
        )
      }
    </QueryState>
  );
}
