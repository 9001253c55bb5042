import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {FieldError} from '../../../components/FieldError';
import {Text} from '../../../components/Text';
import {SIGN_IN_CODE_LENGTH} from '../../../features/session/signInForm';
import {createStyles, radii, spacing, useTheme} from '../../../styles';

interface Props {
  value: string;
  onChange(code: string): void;
  error?: string;
}

/** One invisible input over six boxes, so that paste and one-time-code autofill work. */
export function CodeInput({value, onChange, error}: Props) {
  const styles = useStyles();
  const {scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <View style={styles.container}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                Boolean(error) && styles.invalidBox,
                isFocused && index === activeIndex && styles.activeBox,
              ]}>
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="6-digit code"
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          value={value}
          onChangeText={text =>
            onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {gap: spacing.sm},
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidBox: {borderColor: colors.danger},
  activeBox: {borderWidth: 2, borderColor: colors.accent},
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: {...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent'},
}));
