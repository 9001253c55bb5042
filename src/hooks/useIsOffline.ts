import {selectIsOffline} from '../features/connection/connectionSlice';
import {useAppSelector} from '../redux/hooks';

/** True while the offline banner shows. Sales, refunds, exchanges and check-in are disabled. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
