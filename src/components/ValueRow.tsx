import {StyleSheet, View} from 'react-native';
import {spacing, type ColorName} from '../styles';
import {Text} from './Text';

interface Props {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** The emphasized last row of a breakdown. */
  isTotal?: boolean;
}

/** A label with a right-aligned value, such as one line of a price breakdown. */
export function ValueRow({label, value, valueColor, isTotal}: Props) {
  const variant = isTotal ? 'subheading' : 'body';
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <Text
        variant={variant}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={valueColor} isNumeric style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  label: {flex: 1},
  value: {maxWidth: '70%', textAlign: 'right'},
});
