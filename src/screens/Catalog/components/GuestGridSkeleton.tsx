import {StyleSheet} from 'react-native';
import {SkeletonBlock, SkeletonGrid} from '../../../components/Skeleton';
import {spacing} from '../../../styles';

const ROW_COUNT = 3;

export function GuestGridSkeleton({columnCount}: {columnCount: number}) {
  return (
    <SkeletonGrid
      rowCount={ROW_COUNT}
      columnCount={columnCount}
      cardStyle={styles.card}
      renderCard={() => (
        <>
          <SkeletonBlock width="100%" height={124} />
          <SkeletonBlock width="75%" />
          <SkeletonBlock width="50%" height={12} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, padding: spacing.md},
});
