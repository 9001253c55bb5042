import {useRef} from 'react';
import {
  Keyboard,
  type ScrollView,
  type TextInput,
  type View,
} from 'react-native';
import {useReduceMotion} from '../../hooks/useReduceMotion';

/** The space above a field: its line's title if there is room, less above a keyboard. */
const SCROLL_MARGINS = {withoutKeyboard: 160, withKeyboard: 48};

/** Focuses and reveals the named fields inside `contentRef`, the only child of `scrollRef`. */
export function useFieldFocus() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const inputs = useRef(new Map<string, TextInput | null>());
  const animated = !useReduceMotion();

  function registerField(field: string) {
    return (input: TextInput | null) => {
      inputs.current.set(field, input);
    };
  }

  function revealInput(input: TextInput) {
    const margin = Keyboard.isVisible()
      ? SCROLL_MARGINS.withKeyboard
      : SCROLL_MARGINS.withoutKeyboard;
    if (contentRef.current) {
      input.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({y: Math.max(y - margin, 0), animated}),
      );
    }
  }

  /** Focuses the first of `fields` that is on screen. */
  function focusFirstField(fields: string[]) {
    const input = fields.map(field => inputs.current.get(field)).find(Boolean);
    if (input) {
      input.focus();
      revealInput(input);
    }
  }

  /** Does nothing once the user has moved to another field. */
  function revealFocusedField(field: string) {
    const input = inputs.current.get(field);
    if (input?.isFocused()) {
      revealInput(input);
    }
  }

  return {
    scrollRef,
    contentRef,
    registerField,
    focusFirstField,
    revealFocusedField,
  };
}
