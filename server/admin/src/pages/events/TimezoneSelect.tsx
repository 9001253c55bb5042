import {Select, type SelectProps} from '@mantine/core';
import {api} from '../../api/client.ts';
import {getErrorMessage} from '../../api/problems.ts';
import {useOrganization} from '../../layout/scope.ts';
import {formatTimezone} from '../../utils/format.ts';

/** The names come from the server, since browsers list outdated ones that a database may lack. */
export function TimezoneSelect({value, ...props}: SelectProps) {
  const {organizationId} = useOrganization();
  const {data, error} = api.useQuery(
    'get',
    '/organizations/{organizationId}/settings/timezones',
    {params: {path: {organizationId}}},
    {staleTime: 'static'},
  );
  const timezones = data?.items ?? (value ? [value] : []);

  return (
    <Select
      searchable
      nothingFoundMessage={
        error ? getErrorMessage(error) : 'Try the nearest large city'
      }
      data={timezones.map(timezone => ({
        value: timezone,
        label: formatTimezone(timezone),
      }))}
      value={value}
      {...props}
    />
  );
}
