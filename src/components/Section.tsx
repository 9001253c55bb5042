import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles';
import {Text} from './Text';

interface Props {
  title: string;
  children: ReactNode;
}

/** An uppercase heading above related cards or fields. */
export function Section({title, children}: Props) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 10, marginTop: spacing.xs},
});
