import {View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {createStyles, radii, sizes, spacing} from '../styles';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface SelectionProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, !isLargeText && styles.equalWidth]}>
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="control"
                color={isSelected ? 'accent' : 'textSecondary'}
                isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  touchTarget: {flexGrow: 1, minHeight: sizes.touchTarget, padding: 3},
  equalWidth: {flexBasis: 0},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.input - 2,
  },
  selectedSegment: {backgroundColor: tones.accent.fill},
}));
