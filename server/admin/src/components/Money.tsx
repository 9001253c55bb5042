import {useOrganization} from '../layout/scope.ts';
import {formatMoney} from '../utils/format.ts';

/** An amount in the organization's currency. */
export function Money({cents}: {cents: number}) {
  const {currency} = useOrganization();
  return <span className="amount">{formatMoney(cents, currency)}</span>;
}
