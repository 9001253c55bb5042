import {RefreshControl, StyleSheet, View} from 'react-native';
import {getProblem} from '../../../api/apiError';
import type {
  VoucherEntry,
  VoucherEntryKind,
  VoucherStatus,
} from '../../../api/generatedApi';
import {AmountRow} from '../../../components/AmountRow';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {QueryState} from '../../../components/QueryState';
import {RowGroup} from '../../../components/RowGroup';
import {ScrollContent} from '../../../components/ScrollContent';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useGetVoucherQuery} from '../../../features/vouchers/vouchersApi';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {usePullToRefresh} from '../../../hooks/usePullToRefresh';
import {useRefetchOnScreenFocus} from '../../../hooks/useRefetchOnScreenFocus';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {spacing, type Tone} from '../../../styles';
import {formatEventDateTime} from '../../../utils/eventTime';

const STATUS_BADGES: Record<VoucherStatus, {label: string; tone: Tone}> = {
  active: {label: 'Active', tone: 'success'},
  depleted: {label: 'Depleted', tone: 'neutral'},
  void: {label: 'Void', tone: 'danger'},
};

const ENTRY_TITLES: Record<VoucherEntryKind, string> = {
  issue: 'Issued',
  redemption: 'Spent',
  release: 'Returned unspent',
  void: 'Voided',
};

interface Props {
  code: string;
  onClear(): void;
}

export function VoucherDetails({code, onClear}: Props) {
  const {event, membership} = useWorkspace();
  const formatMoney = useFormatMoney();
  const query = useGetVoucherQuery(
    {organizationId: membership.organizationId, eventId: event.id, code},
    {refetchOnMountOrArgChange: true},
  );
  useRefetchOnScreenFocus(query.refetch);
  const refreshProps = usePullToRefresh(query.refetch);

  function renderEntry(entry: VoucherEntry) {
    const isCredit = entry.amountCents > 0;
    return (
      <AmountRow
        title={[ENTRY_TITLES[entry.kind], entry.orderNumber]
          .filter(Boolean)
          .join(' · ')}
        caption={`${formatEventDateTime(entry.createdAt)} · ${entry.createdBy}`}
        amount={`${isCredit ? '+' : ''}${formatMoney(entry.amountCents)}`}
        amountColor={isCredit ? 'success' : 'text'}
      />
    );
  }

  if (getProblem(query.error)?.code === 'voucher_not_found') {
    return (
      <EmptyState
        icon="gift-off-outline"
        title="No such voucher"
        message={`No voucher has the code ${code}. Codes never contain I, O, 0 or 1.`}
        action={{label: 'Clear code', onPress: onClear}}
      />
    );
  }
  return (
    <QueryState query={query}>
      {voucher => (
        <ScrollContent
          keyboardDismissMode="on-drag"
          refreshControl={<RefreshControl {...refreshProps} />}>
          <Card>
            <View style={styles.balanceHeader}>
              <Text variant="label">Balance</Text>
              <Badge {...STATUS_BADGES[voucher.status]} isUppercase />
            </View>
            <Text
              variant="amount"
              isNumeric
              numberOfLines={1}
              adjustsFontSizeToFit>
              {formatMoney(voucher.balanceCents)}
            </Text>
            <Text variant="caption">Voucher {voucher.code}</Text>
          </Card>
          <Section title="History">
            <RowGroup items={voucher.entries} renderItem={renderEntry} />
          </Section>
        </ScrollContent>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  balanceHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
