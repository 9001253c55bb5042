import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {spacing} from '../../../styles';

const ROW_COUNT = 3;

export function GuestGridSkeleton({columnCount}: {columnCount: number}) {
  return (
    <Skeleton>
      {Array.from({length: ROW_COUNT}, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({length: columnCount}, (_column, columnIndex) => (
            <Card key={columnIndex} style={styles.card}>
              <SkeletonBlock width="100%" height={124} />
              <SkeletonBlock width="75%" />
              <SkeletonBlock width="50%" height={12} />
            </Card>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  card: {flex: 1, gap: 10, padding: spacing.md},
});
