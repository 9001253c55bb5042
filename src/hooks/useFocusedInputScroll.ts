import {useEffect, useRef} from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

/** Leaves room for a field's error message. */
const MARGIN_BELOW_INPUT = 32;

/**
 * Scrolls the focused input into view once the keyboard has opened.
 * KeyboardAvoidingView shrinks a ScrollView, but iOS does not scroll it.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) {
        return;
      }
      const overflow =
        input.getBoundingClientRect().bottom +
        MARGIN_BELOW_INPUT -
        viewport.getBoundingClientRect().bottom;
      if (overflow > 0) {
        scrollRef.current?.scrollTo({y: scrollOffset.current + overflow});
      }
    });
    return () => subscription.remove();
  }, []);

  function onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  return {scrollRef, onScroll};
}
