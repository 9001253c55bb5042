import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {getProblem} from '../api/apiError';
import {useGetEventQuery} from '../features/catalog/catalogApi';
import {selectSelection} from '../features/selection/selectionSlice';
import {useListMembershipsQuery} from '../features/session/sessionApi';
import {WorkspaceContext} from '../hooks/useWorkspace';
import {useAppSelector} from '../redux/hooks';
import {NoAccessScreen} from '../screens/Pickers/NoAccessScreen';
import {StartupScreen} from '../screens/Pickers/StartupScreen';
import {RootStack} from './RootStack';

/** Loads the memberships and the selected event. A selection that is no longer valid leads to the pickers. */
export function WorkspaceLoader() {
  const selection = useAppSelector(selectSelection);
  const membershipsQuery = useListMembershipsQuery();
  const memberships = membershipsQuery.currentData?.items;
  const membership = memberships?.find(
    ({organizationId}) => organizationId === selection?.organizationId,
  );

  const eventQuery = useGetEventQuery(
    selection && membership ? {eventId: selection.eventId} : skipToken,
  );
  const event = eventQuery.currentData;
  const workspace = useMemo(
    () =>
      membership && event && !event.isArchived ? {membership, event} : null,
    [membership, event],
  );

  if (!memberships) {
    return <StartupScreen query={membershipsQuery} />;
  }
  if (memberships.length === 0) {
    return (
      <NoAccessScreen
        onRefresh={membershipsQuery.refetch}
        isRefreshing={membershipsQuery.isFetching}
      />
    );
  }
  if (
    membership &&
    !event &&
    getProblem(eventQuery.error)?.code !== 'not_found'
  ) {
    return <StartupScreen query={eventQuery} />;
  }
  return (
    <WorkspaceContext value={workspace}>
      <RootStack
        key={workspace?.event.id}
        memberships={memberships}
        hasEvent={workspace !== null}
      />
    </WorkspaceContext>
  );
}
