import {QueryState, type QueryResult} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {TitleHeader} from '../../components/TitleHeader';

/** Shown while `query`, which the rest of the app needs, has no data. */
export function StartupScreen({query}: {query: QueryResult<unknown>}) {
  return (
    <Screen header={<TitleHeader label="Box office" title="Foyer" />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
