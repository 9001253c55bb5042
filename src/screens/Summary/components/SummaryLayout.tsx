import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsWideWindow} from '../../../hooks/useIsWideWindow';
import {spacing} from '../../../styles';

interface Props {
  netSales: ReactNode;
  tiles: ReactNode;
  /** Beside the rest in a wide window, and under it otherwise. */
  details: ReactNode;
}

export function SummaryLayout({netSales, tiles, details}: Props) {
  const isWideWindow = useIsWideWindow();
  return (
    <View style={[styles.stack, isWideWindow && styles.columns]}>
      <View style={[styles.stack, isWideWindow && styles.mainColumn]}>
        {netSales}
        <View style={styles.tiles}>{tiles}</View>
      </View>
      <View style={[styles.stack, isWideWindow && styles.sideColumn]}>
        {details}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  columns: {flexDirection: 'row'},
  mainColumn: {flex: 3},
  sideColumn: {flex: 2},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
