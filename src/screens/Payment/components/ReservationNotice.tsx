import {Notice} from '../../../components/Notice';
import type {PaymentSnapshot} from '../../../features/checkout/paymentState';
import {useNow} from '../../../hooks/useNow';

const RESERVATION_MINUTES = 15;

interface Props {
  snapshot: PaymentSnapshot | null;
  /** A sentence before the remaining time. */
  prefix?: string;
}

export function ReservationNotice({snapshot, prefix}: Props) {
  const nowMs = useNow(10_000);
  const expiresAt = snapshot?.payable.expiresAt;
  if (!expiresAt) {
    return null;
  }
  // The device's clock may differ from the server's, which decides the expiry.
  const minutes = Math.ceil((Date.parse(expiresAt) - nowMs) / 60_000);
  const boundedMinutes = Math.min(Math.max(minutes, 1), RESERVATION_MINUTES);
  const sentences = [prefix, `Tickets held for ${boundedMinutes} min.`];
  return (
    <Notice
      icon="timer-outline"
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
