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
      <Text
        variant={variant}
        color={valueColor}
        // Tabular figures also widen hyphens, which suits amounts only.
        isNumeric={!/[a-z]/.test(value)}
        style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
  label: {flexShrink: 1},
  value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
});
