import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles, radii, sizes, spacing, useTheme} from '../styles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  /** The accessible name. */
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Shown in a bubble on the corner when above zero. */
  count?: number;
  isDisabled?: boolean;
  /** Content in place of an icon, such as initials. */
  children?: ReactNode;
}

export function IconButton({
  label,
  onPress,
  icon,
  count = 0,
  isDisabled,
  children,
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}>
      {icon ? <Icon name={icon} size={24} color={colors.text} /> : children}
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="badge" color="onAttention" maxFontSizeMultiplier={1.2}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  count: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.attention,
  },
}));
