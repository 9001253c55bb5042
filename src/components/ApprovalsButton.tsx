import {useNavigation} from '@react-navigation/native';
import {useGetApprovalCountQuery} from '../features/refunds/refundsApi';
import {usePollingOptions} from '../hooks/usePollingOptions';
import {useRefetchOnScreenFocus} from '../hooks/useRefetchOnScreenFocus';
import {useWorkspace} from '../hooks/useWorkspace';
import {IconButton} from './IconButton';

const COUNT_POLLING_INTERVAL_MS = 10_000;

/** Opens Approvals and counts the refunds that need a decision. */
export function ApprovalsButton() {
  const navigation = useNavigation();
  const {event} = useWorkspace();
  const {currentData, refetch} = useGetApprovalCountQuery(
    {eventId: event.id},
    usePollingOptions(COUNT_POLLING_INTERVAL_MS),
  );
  useRefetchOnScreenFocus(refetch);
  const count = currentData?.refundCount ?? 0;

  return (
    <IconButton
      icon="inbox-outline"
      label={count > 0 ? `Approvals, ${count} waiting` : 'Approvals'}
      count={count}
      onPress={() => navigation.navigate('Approvals')}
    />
  );
}
