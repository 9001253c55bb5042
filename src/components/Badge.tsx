import {StyleSheet, View} from 'react-native';
import {radii, spacing, useTheme, type Tone} from '../styles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Statuses are uppercase ("PAID"); phrases are not ("Only 6 left"). */
  isUppercase?: boolean;
}

export function Badge({label, tone = 'neutral', icon, isUppercase}: Props) {
  const {solid, fill, border} = useTheme().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: fill, borderColor: border}]}>
      {icon && <Icon name={icon} size={13} color={solid} />}
      <Text
        variant="badge"
        style={[styles.label, isUppercase && styles.uppercase, {color: solid}]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2.5,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
  uppercase: {textTransform: 'uppercase'},
});
