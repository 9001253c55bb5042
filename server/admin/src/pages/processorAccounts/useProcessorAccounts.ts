import {api} from '../../api/client.ts';
import {useOrganization} from '../../layout/scope.ts';

export function useProcessorAccounts() {
  const {organizationId} = useOrganization();
  return api.useQuery(
    'get',
    '/organizations/{organizationId}/settings/processor-accounts',
    {params: {path: {organizationId}}},
  );
}
