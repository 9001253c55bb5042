import type {ReactNode} from 'react';
import {QueryState, type QueryResult} from './QueryState';
import {Screen} from './Screen';
import {StackHeader} from './StackHeader';

interface Props<Data> {
  /** Shown while loading and on an error. */
  title: string;
  query: QueryResult<Data>;
  /** Renders its own Screen, whose header and footer can depend on the data. */
  children(data: Data): ReactNode;
}

export function QueryScreen<Data>({title, query, children}: Props<Data>) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
