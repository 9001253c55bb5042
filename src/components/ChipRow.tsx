import {ScrollView, View} from 'react-native';
import {createStyles, radii, sizes, spacing} from '../styles';
import type {SelectionProps} from './SegmentedControl';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A single-choice row that scrolls edge to edge and supplies its own screen padding. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                variant="control"
                color={isSelected ? 'accent' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const CHIP_HEIGHT = 38;

const useStyles = createStyles(({colors, tones}) => ({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginVertical: (CHIP_HEIGHT - sizes.touchTarget) / 2,
  },
  content: {gap: spacing.sm, paddingHorizontal: spacing.xl},
  touchTarget: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: tones.accent.border,
    backgroundColor: tones.accent.fill,
  },
}));
