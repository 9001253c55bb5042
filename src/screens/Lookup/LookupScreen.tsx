import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TabHeader} from '../../components/TabHeader';
import {useHasPermission} from '../../hooks/useWorkspace';
import {spacing} from '../../styles';
import {OrderSearch} from './components/OrderSearch';
import {VoucherSearch} from './components/VoucherSearch';

const MODES = [
  {value: 'orders', label: 'Orders'},
  {value: 'vouchers', label: 'Vouchers'},
] as const;

export function LookupScreen() {
  const canViewVouchers = useHasPermission('sell');
  const [mode, setMode] = useState<'orders' | 'vouchers'>('orders');
  const [searchText, setSearchText] = useState('');
  const [voucherText, setVoucherText] = useState('');

  return (
    <Screen isFullWidth header={<TabHeader title="Lookup" />}>
      {canViewVouchers && (
        <View style={styles.modes}>
          <SegmentedControl
            label="Look up"
            options={MODES}
            value={mode}
            onChange={setMode}
          />
        </View>
      )}
      {canViewVouchers && mode === 'vouchers' ? (
        <VoucherSearch text={voucherText} onChangeText={setVoucherText} />
      ) : (
        <OrderSearch text={searchText} onChangeText={setSearchText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: {paddingHorizontal: spacing.xl, paddingBottom: spacing.md},
});
