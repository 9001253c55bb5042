import {Button, Divider, Group, Text} from '@mantine/core';
import {keepPreviousData} from '@tanstack/react-query';
import {getErrorMessage} from '../api/problems.ts';
import {DataTable, type DataTableProps} from './DataTable.tsx';
import {QueryState} from './QueryState.tsx';

/** For `api.useInfiniteQuery` on any list of the API. */
export const PAGING_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page: {nextCursor: string | null}) => page.nextCursor,
  placeholderData: keepPreviousData,
};

interface PagedTableProps<Row> extends Omit<
  DataTableProps<Row>,
  'rows' | 'footer'
> {
  query: {
    data: {pages: {items: Row[]}[]} | undefined;
    error: unknown;
    refetch: () => void;
    fetchNextPage: () => void;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    isPlaceholderData: boolean;
  };
}

export function PagedTable<Row>({query, ...props}: PagedTableProps<Row>) {
  const footer = query.hasNextPage && (
    <>
      <Divider color="var(--foyer-border)" />
      <Group justify="center" p="sm">
        {query.isFetchNextPageError && (
          <Text role="alert" size="sm" c="danger">
            {getErrorMessage(query.error)}
          </Text>
        )}
        <Button
          variant="default"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}>
          Show more
        </Button>
      </Group>
    </>
  );

  return (
    <QueryState query={query}>
      {({pages}) => (
        <div className="refreshable" aria-busy={query.isPlaceholderData}>
          <DataTable
            {...props}
            rows={pages.flatMap(page => page.items)}
            footer={footer}
          />
        </div>
      )}
    </QueryState>
  );
}
