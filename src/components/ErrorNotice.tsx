import {getErrorMessage} from '../api/errorMessages';
import {Notice} from './Notice';

/** Shows a failed request's `error` in the user's words, and nothing without one. */
export function ErrorNotice({error}: {error: unknown}) {
  return error ? (
    <Notice tone="danger" message={getErrorMessage(error)} />
  ) : null;
}
