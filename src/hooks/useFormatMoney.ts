import {formatMoney} from '../utils/money';
import {useWorkspace} from './useWorkspace';

/** Returns a function that formats cents in the selected event's currency. */
export function useFormatMoney(): (cents: number) => string {
  const {currency} = useWorkspace().event;
  return cents => formatMoney(cents, currency);
}
