import {isConnectionError} from '../api/apiError';
import {getErrorMessage} from '../api/errorMessages';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {EmptyState} from './EmptyState';

interface Props {
  error: unknown;
  onRetry(): unknown;
  isRetrying?: boolean;
}

export function ErrorState({error, onRetry, isRetrying}: Props) {
  const message = getErrorMessage(error);
  const isOffline = isConnectionError(error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? 'No connection' : 'Couldn’t load this'}
      message={message}
      action={{label: 'Retry', onPress: onRetry, isLoading: isRetrying}}
    />
  );
}
