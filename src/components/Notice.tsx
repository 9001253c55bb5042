import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {radii, spacing, useTheme, type Tone} from '../styles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  message: string;
  /** Every tone except `neutral` is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  /** A link Button or FieldButton at the end. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  action,
  style,
}: Props) {
  const {solid, fill, border} = useTheme().tones[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === 'neutral' ? undefined : message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.notice,
        isLargeText && styles.wrapping,
        {backgroundColor: fill, borderColor: border},
        style,
      ]}>
      {!isLargeText && <Icon name={icon} size={20} color={solid} />}
      <Text
        variant="notice"
        style={[
          styles.message,
          isLargeText && styles.wideMessage,
          {color: solid},
        ]}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  message: {flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md},
  // Large text replaces the icon and moves a link to its own line.
  wrapping: {flexWrap: 'wrap', rowGap: 0},
  wideMessage: {flexBasis: '80%'},
});
