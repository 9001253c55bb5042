import {List} from '../../components/List';
import {NavigationCard} from '../../components/NavigationCard';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {selectSelection} from '../../features/selection/selectionSlice';
import {ROLE_LABELS} from '../../features/session/roles';
import {useListMembershipsQuery} from '../../features/session/sessionApi';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {RootStackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {PickerHeader} from './components/PickerHeader';

export function CompanyPickerScreen({
  navigation,
}: RootStackScreenProps<'CompanyPicker'>) {
  const query = useListMembershipsQuery();
  const refreshProps = usePullToRefresh(query.refetch);
  const selection = useAppSelector(selectSelection);

  return (
    <Screen header={<PickerHeader label="Foyer" title="Choose company" />}>
      <QueryState query={query}>
        {({items}) => (
          <List
            {...refreshProps}
            data={items}
            keyExtractor={membership => membership.organizationId}
            renderItem={({organizationId, organizationName, role}) => (
              <NavigationCard
                icon="domain"
                title={organizationName}
                subtitle={ROLE_LABELS[role]}
                isSelected={organizationId === selection?.organizationId}
                onPress={() =>
                  navigation.navigate('EventPicker', {organizationId})
                }
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
