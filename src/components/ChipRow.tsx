import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useReduceMotion} from '../hooks/useReduceMotion';
import {createStyles, radii, sizes, spacing} from '../styles';
import type {SelectionProps} from './SegmentedControl';
import {Text} from './Text';
import {Touchable} from './Touchable';

const CHIP_HEIGHT = 38;
/** The row scrolls the selected chip this far from its edge, so that the previous one shows too. */
const SELECTED_CHIP_INSET = 120;

/** A single-choice row that scrolls edge to edge and supplies its own screen padding. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<number, number>>({});
  const selectedOffset =
    chipOffsets[options.findIndex(option => option.value === value)];
  const animated = !useReduceMotion();

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(selectedOffset - SELECTED_CHIP_INSET, 0),
        animated,
      });
    }
  }, [animated, selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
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
            onLayout={({nativeEvent: {layout}}) =>
              setChipOffsets(offsets => ({...offsets, [index]: layout.x}))
            }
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
