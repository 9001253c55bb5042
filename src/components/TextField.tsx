import {useState, type ReactNode, type Ref} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {
  createStyles,
  getMaxFontScale,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../styles';
import {FieldError} from './FieldError';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name; also the placeholder unless `isLabelVisible` is set. */
  label: string;
  isLabelVisible?: boolean;
  /** Replaces a placeholder that large text would cut off. */
  shortPlaceholder?: string;
  icon?: IconName;
  error?: string;
  /** A badge or button at the end of the field. */
  accessory?: ReactNode;
  /** Uses the screen's background color, for a field inside a card. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The keyboard settings for an e-mail address. */
export const EMAIL_INPUT_PROPS = {
  icon: 'email-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export function TextField({
  label,
  isLabelVisible = false,
  placeholder = isLabelVisible ? undefined : label,
  shortPlaceholder = placeholder,
  icon,
  error,
  accessory,
  isInset,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.container, style]}>
      {isLabelVisible && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          isInset && styles.inset,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && !isLargeText && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholder={isLargeText ? shortPlaceholder : placeholder}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={getMaxFontScale('input')}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {accessory}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {gap: spacing.sm},
  field: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inset: {backgroundColor: colors.background},
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  // No lineHeight: iOS draws a single-line input's text off-center with one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
}));
