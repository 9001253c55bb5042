import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useRingSize} from '../hooks/useRingSize';
import {spacing, useTheme, type Tone} from '../styles';
import type {IconName} from './Icon';
import {ScrollContent} from './ScrollContent';
import {StatusRings} from './StatusRings';
import {Text} from './Text';

interface Props {
  icon: IconName;
  tone: Tone;
  /** A formatted amount, shown large above a smaller title. */
  amount?: string;
  title: string;
  message?: string;
  isPulsing?: boolean;
  /** Smaller rings, which leave room for `children`. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** A full-screen state, which is also announced to screen readers. */
export function StatusMessage({
  icon,
  tone,
  amount,
  title,
  message,
  isPulsing,
  isCompact,
  children,
}: Props) {
  const {solid} = useTheme().tones[tone];
  const size = useRingSize() * (isCompact ? 0.6 : 1);
  const isLargeText = useIsLargeText();
  useAnnouncement([amount, title, message].filter(Boolean).join('. '));
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {!isLargeText && (
        <StatusRings
          icon={icon}
          color={solid}
          isPulsing={isPulsing}
          size={size}
        />
      )}
      <View style={styles.text}>
        {amount && (
          <Text variant="amount" isCentered isNumeric>
            {amount}
          </Text>
        )}
        <Text
          role="heading"
          variant={amount ? 'subheading' : 'title'}
          isCentered>
          {title}
        </Text>
        {message && (
          <Text variant="lead" color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  text: {
    width: '100%',
    maxWidth: 440,
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
});
