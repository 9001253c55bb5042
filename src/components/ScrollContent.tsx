import type {Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {spacing} from '../styles';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen or sheet, with the screen padding and gaps applied. */
export function ScrollContent({contentContainerStyle, ...scrollProps}: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
});
