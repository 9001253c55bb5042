import {useImperativeHandle, type Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {useFocusedInputScroll} from '../hooks/useFocusedInputScroll';
import {spacing} from '../styles';

interface Props extends Omit<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen or sheet, with the screen padding and gaps applied. */
export function ScrollContent({
  contentContainerStyle,
  ref,
  ...scrollProps
}: Props) {
  const {scrollRef, onScroll} = useFocusedInputScroll();
  useImperativeHandle(ref, () => scrollRef.current!);

  return (
    <ScrollView
      ref={scrollRef}
      onScroll={onScroll}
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
