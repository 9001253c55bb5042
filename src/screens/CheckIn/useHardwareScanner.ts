import {useEffect, useEffectEvent, useState} from 'react';
import {useLazySearchTicketsQuery} from '../../features/checkIn/checkInApi';
import {findTrailingToken} from '../../features/checkIn/trailingToken';
import type {CheckInController} from '../../hooks/useCheckIn';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useWorkspace} from '../../hooks/useWorkspace';

/**
 * Checks in the codes that a Bluetooth or USB scanner types. Unlike the camera it
 * sends a code once, so a code that arrives during a request is queued.
 */
export function useHardwareScanner(controller: CheckInController) {
  const {scan, checkIn, checkInIfKnown, dismissScan, retryScan} = controller;
  const eventId = useWorkspace().event.id;
  const isOffline = useIsOffline();
  const [searchTickets] = useLazySearchTicketsQuery();
  const [queuedCodes, setQueuedCodes] = useState<string[]>([]);

  const sendQueuedCode = useEffectEvent((qrToken: string) => {
    // An offline scan is discarded: its result would appear after the guest has left.
    if (isOffline || checkIn({qrToken})) {
      setQueuedCodes(codes => codes.filter(code => code !== qrToken));
    }
  });
  const nextCode = scan ? undefined : queuedCodes[0];
  useEffect(() => {
    if (nextCode) {
      sendQueuedCode(nextCode);
    }
  }, [nextCode]);

  /** Another ticket's code dismisses the result on screen, as Scan next does. */
  function submitCode(qrToken: string): void {
    const hasFailed = Boolean(scan?.error) && !scan?.isRetrying;
    if (qrToken === scan?.request.qrToken) {
      if (hasFailed) {
        retryScan();
      }
      return;
    }
    setQueuedCodes(codes => [...codes, qrToken]);
    if (scan?.result || hasFailed) {
      dismissScan();
    }
  }

  /**
   * The scanner types into the search field when that has the focus, so text
   * without search results is tried as a code. Resolves to true if it was one.
   */
  async function submitSearchText(text: string): Promise<boolean> {
    const query = text.trim();
    if (!query) {
      return false;
    }
    const {data: page} = await searchTickets({eventId, query});
    if (page?.items.length !== 0) {
      return false;
    }
    if (await checkInIfKnown(query)) {
      return true;
    }
    const token = findTrailingToken(query);
    if (token) {
      submitCode(token);
    }
    return token !== undefined;
  }

  return {submitCode, submitSearchText};
}
