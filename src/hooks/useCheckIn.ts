import {useCallback, useEffect, useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import type {CheckIn, CheckInRequest} from '../api/generatedApi';
import {useCheckInTicketMutation} from '../features/checkIn/checkInApi';
import {describeCheckIn} from '../features/checkIn/checkInResults';
import {useIsOffline} from './useIsOffline';
import {useServices} from './useServices';
import {useWorkspace} from './useWorkspace';

export const VALID_RESULT_DURATION_MS = 2000;
const DISMISSAL_POSTPONEMENT_MS = 500;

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
  /** When a valid result dismisses itself. */
  dismissAtMs?: number;
}

type ScanTarget = {qrToken: string} | {ticketId: string};

/** Another ticket's scan replaces a valid result; every other scan must be dismissed first. */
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
  const admittedCodeRef = useRef<string>(undefined);

  const setScan = useCallback((nextScan: Scan | null) => {
    scanRef.current = nextScan;
    setRenderedScan(nextScan);
  }, []);
  const dismissScan = useCallback(() => setScan(null), [setScan]);

  useEffect(() => {
    if (scan?.dismissAtMs) {
      const timer = setTimeout(dismissScan, scan.dismissAtMs - Date.now());
      return () => clearTimeout(timer);
    }
  }, [scan, dismissScan]);

  /** Returns null when offline or while another scan is open. */
  function createScan(target: ScanTarget): Scan | null {
    const request = {scanId: createUuid(), ...target};
    const openScan = scanRef.current;
    return isOffline || (openScan && !canReplaceScan(openScan, request))
      ? null
      : {request};
  }

  async function sendScan(pendingScan: Scan): Promise<Scan> {
    const {request} = pendingScan;
    setScan(pendingScan);
    const {data: result, error} = await checkInTicket({
      eventId: event.id,
      checkInRequest: request,
    });
    return {request, result, error};
  }

  function showScan(answeredScan: Scan) {
    const {request, result} = answeredScan;
    haptics.trigger(
      result ? HAPTICS_BY_TONE[describeCheckIn(result).tone] : 'error',
    );
    if (result?.result === 'valid') {
      admittedCodeRef.current = request.qrToken;
      const dismissAtMs = Date.now() + VALID_RESULT_DURATION_MS;
      setScan({...answeredScan, dismissAtMs});
    } else {
      setScan(answeredScan);
    }
  }

  return {
    scan,
    dismissScan,
    /** The code of the latest valid scan. */
    getAdmittedCode: () => admittedCodeRef.current,
    /** Returns false when offline or while another scan is open. */
    checkIn(target: ScanTarget): boolean {
      const newScan = createScan(target);
      if (newScan) {
        sendScan(newScan).then(showScan);
      }
      return newScan !== null;
    },
    /** Shows no result and resolves to false when no ticket has `qrToken`. */
    async checkInIfKnown(qrToken: string): Promise<boolean> {
      const newScan = createScan({qrToken});
      if (!newScan) {
        return false;
      }
      const answeredScan = await sendScan(newScan);
      if (answeredScan.result?.result === 'not_found') {
        dismissScan();
        return false;
      }
      showScan(answeredScan);
      return true;
    },
    /** Keeps a valid result for at least `DISMISSAL_POSTPONEMENT_MS` more. */
    postponeDismissal(): void {
      const openScan = scanRef.current;
      const dismissAtMs = Date.now() + DISMISSAL_POSTPONEMENT_MS;
      if (openScan?.dismissAtMs && openScan.dismissAtMs < dismissAtMs) {
        setScan({...openScan, dismissAtMs});
      }
    },
    /** Keeps the `scanId`, so a check-in whose answer was lost is still reported as valid. */
    async retryScan(): Promise<void> {
      if (scanRef.current) {
        showScan(await sendScan({...scanRef.current, isRetrying: true}));
      }
    },
  };
}

export type CheckInController = ReturnType<typeof useCheckIn>;
