import {useState} from 'react';
import type {Refund} from '../../api/generatedApi';
import {useListApprovalPagesInfiniteQuery} from '../../features/refunds/refundsApi';
import {usePollingOptions} from '../../hooks/usePollingOptions';
import {useRefetchOnScreenFocus} from '../../hooks/useRefetchOnScreenFocus';
import {useWorkspace} from '../../hooks/useWorkspace';

const LIST_POLLING_INTERVAL_MS = 5000;

export interface ApprovalRow {
  /** As last listed. */
  refund: Refund;
  /** False once the refund no longer needs a decision. */
  isListed: boolean;
}

/**
 * A decided refund keeps its row and new ones are appended, so another
 * refund's Approve button never moves under the approver's finger.
 */
export function useApprovalRows() {
  const {event} = useWorkspace();
  const query = useListApprovalPagesInfiniteQuery(
    {eventId: event.id},
    usePollingOptions(LIST_POLLING_INTERVAL_MS),
  );
  useRefetchOnScreenFocus(query.refetch);

  const listedRefunds =
    query.currentData?.pages.flatMap(page => page.items) ?? [];
  const [shownRefunds, setShownRefunds] = useState<Refund[]>([]);
  const newRefunds = listedRefunds.filter(
    ({id}) => !shownRefunds.some(shown => shown.id === id),
  );
  if (newRefunds.length > 0) {
    setShownRefunds([...shownRefunds, ...newRefunds]);
  }

  const rows = shownRefunds.map((shown): ApprovalRow => {
    const listed = listedRefunds.find(({id}) => id === shown.id);
    return {refund: listed ?? shown, isListed: listed !== undefined};
  });
  return {query, rows, removeDecidedRows: () => setShownRefunds([])};
}
