import {useEffect, useMemo, type ReactNode} from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useEntranceAnimation} from '../hooks/useEntranceAnimation';
import {useOverlayRegistration} from '../hooks/useOverlays';
import {useReduceMotion} from '../hooks/useReduceMotion';
import {
  ANIMATION_DURATION_MS,
  createStyles,
  radii,
  sizes,
  spacing,
} from '../styles';
import {IconButton} from './IconButton';
import {Text} from './Text';

const DISMISS_DISTANCE = 80;

interface Props {
  title: string;
  /** The uppercase label above the title. */
  label?: string;
  /** A picture or icon tile before the title. */
  leading?: ReactNode;
  onClose(): void;
  /** A ScrollContent or a List; the sheet adds no horizontal padding. */
  children: ReactNode;
  footer?: ReactNode;
}

/** Open while mounted. Closes by its button, the backdrop, a downward drag or Android Back. */
export function BottomSheet({
  title,
  label,
  leading,
  onClose,
  children,
  footer,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const duration = useReduceMotion() ? 0 : ANIMATION_DURATION_MS;
  const progress = useEntranceAnimation();
  useOverlayRegistration();

  // KeyboardAvoidingView does not react to a keyboard that is already open.
  useEffect(() => Keyboard.dismiss(), []);

  const {close, panHandlers} = useMemo(() => {
    const animateTo = (toValue: number, onEnd?: () => void) =>
      Animated.timing(progress, {
        toValue,
        duration,
        useNativeDriver: true,
      }).start(onEnd);
    const animateOut = () => animateTo(0, () => onClose());
    const responder = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, {dy}) =>
        progress.setValue(1 - Math.max(dy, 0) / height),
      onPanResponderRelease: (_event, {dy}) =>
        dy > DISMISS_DISTANCE ? animateOut() : animateTo(1),
      onPanResponderTerminate: () => animateTo(1),
    });
    return {close: animateOut, panHandlers: responder.panHandlers};
  }, [duration, height, onClose, progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={close}>
      <Animated.View aria-hidden style={[styles.backdrop, {opacity: progress}]}>
        <Pressable
          focusable={false}
          onPress={close}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, {paddingTop: insets.top + spacing.xxl}]}>
        <Animated.View
          onAccessibilityEscape={close}
          style={[
            styles.sheet,
            {paddingBottom: insets.bottom, transform: [{translateY}]},
          ]}>
          <View {...panHandlers}>
            <View style={styles.handle} />
            <View style={styles.header}>
              {leading}
              <View style={styles.titles}>
                {label && <Text variant="label">{label}</Text>}
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
              </View>
              <IconButton icon="close" label="Close" onPress={close} />
            </View>
          </View>
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: colors.backdrop},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.barBackground,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  titles: {flex: 1, gap: 2},
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
}));
