import {useCallback, useEffect, useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import type {CheckIn, CheckInRequest} from '../api/generatedApi';
import {useCheckInTicketMutation} from '../features/checkIn/checkInApi';
import {describeCheckIn} from '../features/checkIn/checkInResults';
import {useIsOffline} from './useIsOffline';
import {useServices} from './useServices';
import {useWorkspace} from './useWorkspace';

export const VALID_RESULT_DURATION_MS = 2000;

const HAPTICS_BY_TONE = {
  success: 'success',
  warning: 'warning',
  danger: 'error',
} as const;

/** One physical scan or tap. It is in flight while it has neither `result` nor `error`. */
export interface Scan {
  request: CheckInRequest;
  result?: CheckIn;
  error?: unknown;
  isRetrying?: boolean;
}

type ScanTarget = {qrToken: string} | {ticketId: string};

/** A valid result gives way to another ticket; every other scan must be dismissed first. */
function canReplaceScan({request, result}: Scan, next: CheckInRequest) {
  const isSameTicket =
    request.qrToken === next.qrToken && request.ticketId === next.ticketId;
  return result?.result === 'valid' && !isSameTicket;
}

/** Checks tickets in, one at a time. Pass the return value to `CheckInResultModal`. */
export function useCheckIn() {
  const {event} = useWorkspace();
  const {haptics} = useServices();
  const isOffline = useIsOffline();
  const [checkInTicket] = useCheckInTicketMutation();
  const [scan, setRenderedScan] = useState<Scan | null>(null);
  // Camera frames arrive faster than renders.
  const scanRef = useRef(scan);

  const setScan = useCallback((nextScan: Scan | null) => {
    scanRef.current = nextScan;
    setRenderedScan(nextScan);
  }, []);
  const dismissScan = useCallback(() => setScan(null), [setScan]);

  useEffect(() => {
    if (scan?.result?.result === 'valid') {
      const timer = setTimeout(dismissScan, VALID_RESULT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [scan, dismissScan]);

  async function sendScan(pendingScan: Scan) {
    const {request} = pendingScan;
    setScan(pendingScan);
    const {data: result, error} = await checkInTicket({
      eventId: event.id,
      checkInRequest: request,
    });
    haptics.trigger(
      result ? HAPTICS_BY_TONE[describeCheckIn(result).tone] : 'error',
    );
    setScan({request, result, error});
  }

  return {
    scan,
    dismissScan,
    /** Returns false when offline or while another scan is open. */
    checkIn(target: ScanTarget): boolean {
      const request = {scanId: createUuid(), ...target};
      const openScan = scanRef.current;
      if (isOffline || (openScan && !canReplaceScan(openScan, request))) {
        return false;
      }
      sendScan({request});
      return true;
    },
    /** Keeps the `scanId`, so a check-in whose answer was lost is still reported as valid. */
    async retryScan(): Promise<void> {
      if (scanRef.current) {
        await sendScan({...scanRef.current, isRetrying: true});
      }
    },
  };
}

export type CheckInController = ReturnType<typeof useCheckIn>;
