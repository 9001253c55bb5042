import {Navigate, useParams} from 'react-router';
import {api, type Schemas} from '../api/client.ts';
import {ErrorState} from '../components/QueryState.tsx';
import {CenteredLayout, FullPageLoader} from './CenteredLayout.tsx';
import {OrganizationContext} from './scope.ts';
import {Shell} from './Shell.tsx';
import {useConsoleMemberships} from './useConsoleMemberships.ts';

export function PendingPage({
  query,
}: {
  query: {error: unknown; refetch: () => void};
}) {
  return query.error ? (
    <CenteredLayout>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </CenteredLayout>
  ) : (
    <FullPageLoader />
  );
}

function OrganizationProvider({
  membership,
}: {
  membership: Schemas['Membership'];
}) {
  const events = api.useQuery(
    'get',
    '/organizations/{organizationId}/settings/events',
    {params: {path: {organizationId: membership.organizationId}}},
  );
  if (!events.data) {
    return <PendingPage query={events} />;
  }
  return (
    <OrganizationContext value={{...membership, events: events.data.items}}>
      <Shell />
    </OrganizationContext>
  );
}

export function OrganizationLayout() {
  const {organizationId} = useParams();
  const memberships = useConsoleMemberships();
  if (!memberships.data) {
    return <PendingPage query={memberships} />;
  }
  const membership = memberships.data.find(
    candidate => candidate.organizationId === organizationId,
  );
  return membership ? (
    <OrganizationProvider key={organizationId} membership={membership} />
  ) : (
    <Navigate to="/" replace />
  );
}
