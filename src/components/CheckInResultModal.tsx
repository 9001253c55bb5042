import type {ReactNode} from 'react';
import {
  Modal,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getRefusal} from '../api/apiError';
import {getErrorMessage} from '../api/errorMessages';
import type {CheckIn} from '../api/generatedApi';
import {describeCheckIn} from '../features/checkIn/checkInResults';
import {useAnnouncement} from '../hooks/useAnnouncement';
import type {CheckInController} from '../hooks/useCheckIn';
import {useIsOverlayOpen} from '../hooks/useOverlays';
import {useRingSize} from '../hooks/useRingSize';
import {radii, scanResultColors, spacing, useTheme, withAlpha} from '../styles';
import {ActionBar} from './ActionBar';
import {Button} from './Button';
import type {IconName} from './Icon';
import {Screen} from './Screen';
import {StatusMessage} from './StatusMessage';
import {StatusRings} from './StatusRings';
import {Text} from './Text';

const ICONS: Record<keyof typeof scanResultColors, IconName> = {
  success: 'check-bold',
  warning: 'alert',
  danger: 'close-thick',
};

interface Props extends Pick<
  CheckInController,
  'scan' | 'dismissScan' | 'retryScan'
> {
  dismissLabel?: string;
  /** Adds View order to a refused ticket of this event. */
  onViewOrder?(orderId: string): void;
  /** Rendered inside the modal, which takes the keyboard focus. */
  children?: ReactNode;
}

function ResultView({
  checkIn,
  dismissScan,
  dismissLabel = 'Done',
  onViewOrder,
}: Props & {checkIn: CheckIn}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const ringSize = useRingSize();
  const {ticket, result} = checkIn;
  const {tone, title, subtitle} = describeCheckIn(checkIn);
  const {background, foreground} = scanResultColors[tone];
  const isDarkText = tone === 'warning';
  const textColor = isDarkText ? 'onAttention' : 'white';
  const tintStyle: StyleProp<ViewStyle> = {
    backgroundColor: withAlpha(colors.black, isDarkText ? 0.1 : 0.2),
  };
  const canViewOrder = result !== 'valid' && result !== 'wrong_event';

  useAnnouncement(
    [title, subtitle, ticket?.holderName, ticket?.ticketTypeName]
      .filter(Boolean)
      .join('. '),
  );

  return (
    <View
      onAccessibilityEscape={dismissScan}
      style={[
        styles.result,
        {backgroundColor: background, paddingTop: insets.top},
      ]}>
      <StatusBar barStyle={isDarkText ? 'dark-content' : 'light-content'} />
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}>
        <StatusRings icon={ICONS[tone]} color={foreground} size={ringSize} />
        <Text
          role="heading"
          variant="display"
          color={textColor}
          isCentered
          style={styles.text}>
          {title}
        </Text>
        <Text
          variant="subheading"
          color={textColor}
          isCentered
          style={styles.text}>
          {subtitle}
        </Text>
        {ticket && (
          <View style={[styles.ticket, tintStyle]}>
            <Text variant="heading" color={textColor} isCentered>
              {ticket.holderName ?? ticket.ticketTypeName}
            </Text>
            {ticket.holderName && (
              <Text variant="button" color={textColor} isCentered>
                {ticket.ticketTypeName}
              </Text>
            )}
          </View>
        )}
      </ScrollView>
      <ActionBar isRow isTransparent>
        {ticket && onViewOrder && canViewOrder && (
          <Button
            label="View order"
            labelColor={textColor}
            onPress={() => {
              dismissScan();
              onViewOrder(ticket.orderId);
            }}
            style={[styles.button, tintStyle]}
          />
        )}
        <Button
          label={dismissLabel}
          labelColor={isDarkText ? 'white' : 'onAttention'}
          onPress={dismissScan}
          style={[styles.button, {backgroundColor: foreground}]}
        />
      </ActionBar>
    </View>
  );
}

/** Uses none of the result colors: the ticket was neither admitted nor refused. */
function FailureView({scan, dismissScan, retryScan}: Props) {
  return (
    <Screen
      footer={
        <ActionBar isTransparent>
          <Button
            label="Try again"
            isLoading={scan?.isRetrying}
            onPress={retryScan}
          />
          <Button
            label="Cancel"
            variant="secondary"
            isDisabled={scan?.isRetrying}
            onPress={dismissScan}
          />
        </ActionBar>
      }>
      <StatusMessage
        icon="cloud-alert-outline"
        tone="neutral"
        title="Ticket not checked"
        message={
          getRefusal(scan?.error)
            ? getErrorMessage(scan?.error)
            : 'The server didn’t answer. Try again before admitting this guest.'
        }
      />
    </Screen>
  );
}

/** The full-screen result of `useCheckIn`'s scan. Renders nothing until there is one. */
export function CheckInResultModal(props: Props) {
  const {scan, dismissScan, children} = props;
  const isOverlayOpen = useIsOverlayOpen();
  if (isOverlayOpen || (!scan?.result && !scan?.error)) {
    return null;
  }
  return (
    <Modal
      // An opaque Modal detaches the camera and the navigator from the iOS window.
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => !scan.isRetrying && dismissScan()}>
      {children}
      {scan.result ? (
        <ResultView {...props} checkIn={scan.result} />
      ) : (
        <FailureView {...props} />
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  result: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: {alignSelf: 'stretch'},
  ticket: {
    width: '100%',
    maxWidth: 600,
    gap: 2,
    marginTop: spacing.xl,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  button: {flex: 1},
});
