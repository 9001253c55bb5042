import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../styles';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  /** The accessible name. */
  label: string;
  icon: IconName;
  onPress(): void;
}

/** An icon button for a TextField's `accessory`. */
export function FieldButton({label, icon, onPress}: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
