import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Dialog from 'react-native-dialog';
import {createStyles, radii, spacing, withAlpha} from '../styles';
import {Button} from './Button';
import {Text} from './Text';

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
  style?: StyleProp<ViewStyle>;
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
  style,
}: ConfirmDialogProps) {
  const styles = useStyles();
  return (
    <Dialog.Container
      visible
      useNativeDriver
      onRequestClose={onCancel}
      contentStyle={[styles.dialog, style]}
      blurStyle={styles.background}
      headerStyle={styles.header}>
      <View style={styles.content}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        {children}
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
  content: {gap: spacing.md, padding: spacing.xl},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  button: {flexGrow: 1},
}));
