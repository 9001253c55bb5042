import {View, type ViewProps} from 'react-native';
import {createStyles, radii, spacing, withAlpha} from '../styles';
import {Touchable} from './Touchable';

interface Props extends ViewProps {
  isSelected?: boolean;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?(): void;
  isDisabled?: boolean;
}

export function Card({
  isSelected,
  onPress,
  isDisabled,
  style,
  ...viewProps
}: Props) {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  return onPress ? (
    <Touchable
      {...viewProps}
      disabled={isDisabled}
      onPress={onPress}
      style={cardStyle}
    />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: withAlpha(colors.accent, 0.6),
    backgroundColor: tones.accent.fill,
  },
}));
