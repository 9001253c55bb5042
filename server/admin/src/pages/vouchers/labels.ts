import type {Schemas} from '../../api/client.ts';
import type {StatusStyle} from '../../components/StatusBadge.tsx';

export const VOUCHER_STATUSES: Record<Schemas['VoucherStatus'], StatusStyle> = {
  active: {label: 'Active', tone: 'success'},
  depleted: {label: 'Used up', tone: 'neutral'},
  void: {label: 'Void', tone: 'danger'},
};

export const ENTRY_LABELS: Record<Schemas['VoucherEntryKind'], string> = {
  issue: 'Issued',
  redemption: 'Spent',
  release: 'Returned, order not paid',
  void: 'Voided',
};

export function formatMaskedCode({codeLast4}: {codeLast4: string}): string {
  return `••••${codeLast4}`;
}
