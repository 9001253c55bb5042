import {useRef} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {
  createStyles,
  radii,
  sizes,
  spacing,
  useTheme,
  withAlpha,
  type ColorName,
} from '../styles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'link';

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onAccentFill',
  secondary: 'text',
  danger: 'danger',
  link: 'accent',
};

interface Props {
  label: string;
  /** Further presses are ignored until a returned promise settles. */
  onPress(): unknown;
  variant?: Variant;
  icon?: IconName;
  /** 44 points high instead of 56. Links are always compact. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when it is ambiguous on its own. */
  accessibilityLabel?: string;
  /** Overrides the variant's label color on a custom background. */
  labelColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  labelColor = LABEL_COLORS[variant],
  style,
}: Props) {
  const styles = useStyles();
  const color = useTheme().colors[labelColor];
  const isLargeText = useIsLargeText();
  // A ref, because a second tap can arrive before `isLoading` has rendered.
  const isPending = useRef(false);

  function handlePress() {
    if (isPending.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPending.current = true;
      result.finally(() => {
        isPending.current = false;
      });
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isLoading && styles.loading,
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && !isLargeText && icon && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={labelColor}
        isCentered
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors, tones, scheme}) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: {minHeight: sizes.touchTarget, borderRadius: radii.input},
  primary: {backgroundColor: colors.accentFill},
  secondary: {
    // The light `surfaceRaised` is indistinguishable from the screen's background.
    backgroundColor: scheme === 'light' ? colors.surface : colors.surfaceRaised,
    borderWidth: 1,
    borderColor:
      scheme === 'light' ? withAlpha(colors.text, 0.24) : colors.border,
  },
  danger: {
    backgroundColor: tones.danger.fill,
    borderWidth: 1,
    borderColor: tones.danger.border,
  },
  link: {minWidth: sizes.touchTarget, paddingHorizontal: 0},
  loading: {opacity: 1},
  label: {flexShrink: 1},
}));
