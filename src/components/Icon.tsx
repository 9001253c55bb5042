import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '../styles';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  /** A color value from the theme. Defaults to `textSecondary`. */
  color?: string;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({name, size = 22, color}: Props) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.textSecondary}
    />
  );
}
