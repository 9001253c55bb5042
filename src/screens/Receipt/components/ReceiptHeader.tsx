import {Animated, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useEntranceAnimation} from '../../../hooks/useEntranceAnimation';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {
  createStyles,
  radii,
  spacing,
  useTheme,
  withAlpha,
} from '../../../styles';

interface Props {
  title: string;
  subtitle: string;
}

export function ReceiptHeader({title, subtitle}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const scale = useEntranceAnimation();
  useAnnouncement(`${title}. ${subtitle}`);
  return (
    <View style={styles.header}>
      {!isLargeText && (
        <Animated.View style={[styles.mark, {transform: [{scale}]}]}>
          <Icon name="check-bold" size={30} color={colors.success} />
        </Animated.View>
      )}
      <View style={styles.titles}>
        <Text role="heading" variant="title" isNumeric>
          {title}
        </Text>
        <Text variant="notice" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  mark: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: withAlpha(colors.success, 0.14),
  },
  titles: {flex: 1},
}));
