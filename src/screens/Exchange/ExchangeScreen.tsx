import {QueryScreen} from '../../components/QueryScreen';
import {useRefundableOrder} from '../../hooks/useRefundableOrder';
import type {RootStackScreenProps} from '../../navigation/types';
import {ExchangeSteps} from './components/ExchangeSteps';

export function ExchangeScreen({route}: RootStackScreenProps<'Exchange'>) {
  const query = useRefundableOrder(route.params.orderId);
  return (
    <QueryScreen title="Exchange" query={query}>
      {data => <ExchangeSteps {...data} />}
    </QueryScreen>
  );
}
