import {QueryScreen} from '../../components/QueryScreen';
import {useRefundableOrder} from '../../hooks/useRefundableOrder';
import type {RootStackScreenProps} from '../../navigation/types';
import {RefundForm} from './components/RefundForm';

export function RefundScreen({route}: RootStackScreenProps<'Refund'>) {
  const query = useRefundableOrder(route.params.orderId);
  return (
    <QueryScreen title="Refund" query={query}>
      {data => <RefundForm {...data} />}
    </QueryScreen>
  );
}
