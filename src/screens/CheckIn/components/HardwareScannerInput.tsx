import {useEffect, useRef, useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';

/** Long enough for the search field to report its focus, which unmounts this one. */
const REFOCUS_DELAY_MS = 300;

interface Props {
  onScan(code: string): void;
  onType?(): void;
}

/** An invisible field that receives what a Bluetooth or USB scanner types before Enter. */
export function HardwareScannerInput({onScan, onType}: Props) {
  const inputRef = useRef<TextInput>(null);
  const [isBlurred, setIsBlurred] = useState(false);

  // Tapping or dragging a scroll view dismisses the keyboard, and with it this focus.
  useEffect(() => {
    if (isBlurred) {
      const timer = setTimeout(
        () => inputRef.current?.focus(),
        REFOCUS_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isBlurred]);

  return (
    <TextInput
      ref={inputRef}
      testID="hardware-scanner"
      aria-hidden
      autoFocus
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      submitBehavior="submit"
      onChangeText={onType}
      onFocus={() => setIsBlurred(false)}
      onBlur={() => setIsBlurred(true)}
      onSubmitEditing={({nativeEvent}) => {
        inputRef.current?.clear();
        const code = nativeEvent.text.trim();
        if (code) {
          onScan(code);
        }
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view without a size.
  input: {position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0},
});
