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

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%', '66%', '44%'] as const;

export function SkeletonList() {
  const styles = useStyles();
  return (
    <Skeleton>
      {TITLE_WIDTHS.map(width => (
        <Card key={width} style={styles.row}>
          <View style={styles.lines}>
            <SkeletonBlock width={width} />
            <SkeletonBlock width="36%" height={12} />
          </View>
          <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
        </Card>
      ))}
    </Skeleton>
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
  row: {flexDirection: 'row', alignItems: 'center'},
  lines: {flex: 1, gap: 10},
}));
