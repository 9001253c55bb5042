import {useRef, type ReactNode} from 'react';
import {
  Platform,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import Dialog from 'react-native-dialog';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOverlayRegistration} from '../hooks/useOverlays';
import {useReduceMotion} from '../hooks/useReduceMotion';
import {
  ANIMATION_DURATION_MS,
  createStyles,
  opacities,
  radii,
  spacing,
  withAlpha,
} from '../styles';
import {Button} from './Button';
import {ScrollContent} from './ScrollContent';
import {Text} from './Text';

/** The part of the window's height that an open keyboard covers at most. */
const KEYBOARD_HEIGHT_RATIO = 0.48;

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
  /** Content between the message and the buttons. */
  children?: ReactNode;
  /** Keeps the dialog in the part of the window above the keyboard. */
  hasTextField?: boolean;
}

/** Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
  hasTextField,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isMotionReduced = useReduceMotion();
  const scrollRef = useRef<ScrollView>(null);
  useOverlayRegistration();

  const keyboardHeight = hasTextField ? height * KEYBOARD_HEIGHT_RATIO : 0;
  const bounds = {
    maxHeight:
      height -
      insets.top -
      Math.max(keyboardHeight, insets.bottom + spacing.xxl) -
      spacing.lg,
    // react-native-dialog avoids the keyboard on iOS only, and an edge-to-edge
    // Android window does not resize for it.
    marginBottom: Platform.select({android: keyboardHeight, default: 0}),
  };

  return (
    <Dialog.Container
      visible
      useNativeDriver
      animationDuration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
      backdropOpacity={opacities.backdrop}
      keyboardVerticalOffset={spacing.sm}
      onRequestClose={onCancel}
      contentStyle={[styles.dialog, bounds]}
      blurStyle={styles.background}
      headerStyle={styles.header}>
      <ScrollContent
        ref={scrollRef}
        // The field and its error come last, outside the viewport when the text is large.
        onContentSizeChange={() =>
          hasTextField && scrollRef.current?.scrollToEnd({animated: false})
        }
        onAccessibilityEscape={onCancel}
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        {children}
      </ScrollContent>
      <View style={styles.buttons}>
        <Button
          label={cancelLabel}
          variant="secondary"
          isCompact
          isDisabled={isLoading}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isCompact
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </Dialog.Container>
  );
}

const useStyles = createStyles(({colors}) => ({
  dialog: {
    width: 320,
    margin: 0,
    padding: 0,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: withAlpha(colors.text, 0.2),
    boxShadow: `0 12px 40px 8px ${colors.shadow}`,
    backgroundColor: colors.surface,
  },
  background: {backgroundColor: colors.surface},
  header: {margin: 0},
  scroll: {flexGrow: 0},
  content: {paddingTop: spacing.xl, paddingBottom: spacing.xs},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: spacing.md,
  },
  button: {flexGrow: 1, maxWidth: '100%'},
}));
