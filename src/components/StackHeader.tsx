import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface Props {
  title: string;
  /** A link Button or Badge at the end. */
  action?: ReactNode;
  /** Defaults to the navigator's back action. */
  onBack?(): void;
}

export function StackHeader({title, action, onBack}: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label="Back"
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.content}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: 14,
  },
  // An action that does not fit moves under the title, which stays on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: {flexGrow: 1, flexShrink: 1},
});
