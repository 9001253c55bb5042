import type {ReactNode} from 'react';
import {
  Animated,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {usePulseAnimation} from '../hooks/usePulseAnimation';
import {createStyles, radii, sizes, spacing} from '../styles';
import {Card} from './Card';

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its placeholder shapes and reads as "Loading". */
export function Skeleton({children, style}: SkeletonProps) {
  const styles = useStyles();
  const opacity = usePulseAnimation(0.55);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, style, {opacity}]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height?: number;
}

export function SkeletonBlock({width, height = 14}: SkeletonBlockProps) {
  return <View style={[useStyles().block, {width, height}]} />;
}

interface SkeletonGridProps {
  rowCount: number;
  columnCount: number;
  /** Returns the content of each card in the row at `rowIndex`. */
  renderCard(rowIndex: number): ReactNode;
  cardStyle: StyleProp<ViewStyle>;
}

export function SkeletonGrid({
  rowCount,
  columnCount,
  renderCard,
  cardStyle,
}: SkeletonGridProps) {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.gridRow}>
          {Array.from({length: columnCount}, (_column, columnIndex) => (
            <Card key={columnIndex} style={[styles.gridCard, cardStyle]}>
              {renderCard(rowIndex)}
            </Card>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%', '66%', '44%'] as const;

export function SkeletonList({columnCount = 1}: {columnCount?: number}) {
  const styles = useStyles();
  return (
    <SkeletonGrid
      rowCount={TITLE_WIDTHS.length}
      columnCount={columnCount}
      cardStyle={styles.listCard}
      renderCard={rowIndex => (
        <>
          <View style={styles.lines}>
            <SkeletonBlock width={TITLE_WIDTHS[rowIndex]!} />
            <SkeletonBlock width="36%" height={12} />
          </View>
          <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
        </>
      )}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  skeleton: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    overflow: 'hidden',
  },
  block: {borderRadius: radii.sheet, backgroundColor: colors.surfaceRaised},
  gridRow: {flexDirection: 'row', gap: spacing.md},
  gridCard: {flex: 1},
  listCard: {flexDirection: 'row', alignItems: 'center'},
  lines: {flex: 1, gap: 10},
}));
