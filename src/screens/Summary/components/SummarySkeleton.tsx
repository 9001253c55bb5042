import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {spacing} from '../../../styles';
import {SummaryLayout} from './SummaryLayout';

export function SummarySkeleton() {
  const tile = (
    <Card style={[styles.card, styles.tile]}>
      <SkeletonBlock width="60%" height={12} />
      <SkeletonBlock width="80%" height={26} />
    </Card>
  );
  return (
    <Skeleton>
      <SummaryLayout
        netSales={
          <Card style={styles.card}>
            <SkeletonBlock width="36%" height={12} />
            <SkeletonBlock width="70%" height={44} />
            <SkeletonBlock width="100%" height={130} />
          </Card>
        }
        tiles={
          <>
            {tile}
            {tile}
          </>
        }
        details={
          <Card style={styles.card}>
            <SkeletonBlock width="30%" height={12} />
            <SkeletonBlock width="100%" />
            <SkeletonBlock width="64%" />
            <SkeletonBlock width="40%" />
          </Card>
        }
      />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  tile: {flex: 1},
});
