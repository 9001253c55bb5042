import {Button, Card, Group, Skeleton, Stack} from '@mantine/core';
import {IconAlertTriangle} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {getErrorMessage} from '../api/problems.ts';
import {EmptyState} from './EmptyState.tsx';

const SKELETON_WIDTHS = ['34%', '22%', '40%', '28%', '18%'];

export function LoadingState() {
  return (
    <Card role="status" aria-label="Loading">
      <Stack gap={28} py="xs">
        {SKELETON_WIDTHS.map(width => (
          <Group key={width} justify="space-between">
            <Skeleton height={14} width={width} />
            <Skeleton height={14} width="12%" />
          </Group>
        ))}
      </Stack>
    </Card>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  return (
    <Card role="alert">
      <EmptyState
        icon={IconAlertTriangle}
        tone="danger"
        title="Couldn’t load this"
        message={getErrorMessage(error)}
        action={<Button onClick={() => onRetry()}>Retry</Button>}
      />
    </Card>
  );
}

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => void;
}

interface QueryStateProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with Retry, or the query's data. */
export function QueryState<Data>({
  query,
  skeleton = <LoadingState />,
  children,
}: QueryStateProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
