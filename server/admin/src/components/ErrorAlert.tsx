import {Alert} from '@mantine/core';
import {IconAlertTriangle} from '@tabler/icons-react';
import {getErrorMessage} from '../api/problems.ts';

/** Shows a failed request's message, and nothing while `error` is null. */
export function ErrorAlert({error}: {error: unknown}) {
  return error ? (
    <Alert color="danger" icon={<IconAlertTriangle size={18} />} p="sm">
      {getErrorMessage(error)}
    </Alert>
  ) : null;
}
