import {
  PixelRatio,
  Text as NativeText,
  StyleSheet,
  type TextProps,
} from 'react-native';
import {
  getMaxFontScale,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../styles';

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for captions and labels, and `text` otherwise. */
  color?: ColorName;
  isCentered?: boolean;
  /** Tabular figures, for amounts and counters. */
  isNumeric?: boolean;
}

/** Larger text gets more lines, so that it is truncated no earlier. A single line stays one. */
function scaleLineLimit(lineCount: number | undefined) {
  return lineCount && lineCount > 1
    ? Math.round(lineCount * Math.max(PixelRatio.getFontScale(), 1))
    : lineCount;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' || variant === 'label'
    ? 'textSecondary'
    : 'text',
  isCentered,
  isNumeric,
  numberOfLines,
  style,
  ...textProps
}: Props) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      numberOfLines={scaleLineLimit(numberOfLines)}
      style={[
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  numeric: {fontVariant: ['tabular-nums']},
});
