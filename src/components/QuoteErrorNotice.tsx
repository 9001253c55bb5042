import {isOutcomeUnknown} from '../api/apiError';
import {getErrorMessage} from '../api/errorMessages';
import {Button} from './Button';
import {Notice} from './Notice';
import type {QueryResult} from './QueryState';

/** Why there is no quote, with Retry unless the server refused the request. */
export function QuoteErrorNotice({query}: {query: QueryResult<unknown>}) {
  if (!query.error) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      action={
        isOutcomeUnknown(query.error) && (
          <Button
            label="Retry"
            variant="link"
            onPress={() => query.refetch()}
          />
        )
      }
    />
  );
}
