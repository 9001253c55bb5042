import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {spacing, type Tone} from '../styles';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

/** Below this height, as with the keyboard open, the icon gives way to the text and action. */
const MIN_HEIGHT_WITH_ICON = 290;

interface Props {
  icon: IconName;
  title: string;
  /** One or two sentences that say what to do next. */
  message: string;
  tone?: Tone;
  action?: {label: string; onPress(): unknown; isLoading?: boolean};
}

export function EmptyState({icon, title, message, tone, action}: Props) {
  const {fontScale} = useWindowDimensions();
  const [isIconVisible, setIsIconVisible] = useState(true);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={({nativeEvent: {layout}}) =>
        setIsIconVisible(layout.height >= MIN_HEIGHT_WITH_ICON * fontScale)
      }
      contentContainerStyle={styles.content}>
      {isIconVisible && <IconTile icon={icon} tone={tone} size={84} />}
      <Text role="heading" variant="subheading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} isCompact style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
  title: {marginTop: spacing.sm},
  message: {maxWidth: 340, width: '100%'},
  action: {marginTop: spacing.md, minWidth: 120},
});
