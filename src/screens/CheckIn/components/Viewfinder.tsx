import {useEffect, useState} from 'react';
import {ActivityIndicator, Linking, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {EmptyState} from '../../../components/EmptyState';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useServices} from '../../../hooks/useServices';
import {darkColors, radii, sizes, spacing, withAlpha} from '../../../styles';
import {useCameraPermission} from '../useCameraPermission';

/** Four rounded corners in a 100 × 100 box. */
const FRAME_PATH =
  'M1 23V11A10 10 0 0 1 11 1H23M77 1H89A10 10 0 0 1 99 11V23' +
  'M99 77V89A10 10 0 0 1 89 99H77M23 99H11A10 10 0 0 1 1 89V77';

interface Props {
  /** False while another tab, screen, sheet or app is in front. */
  isInFront: boolean;
  isChecking: boolean;
  onFrame(code: string): void;
}

function Camera({
  isInFront,
  isChecking,
  onFrame,
  onError,
}: Props & {onError(): void}) {
  const {scanner} = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const {white, black} = darkColors;
  const hint = useIsLargeText()
    ? 'Scan a ticket'
    : 'Point at a ticket’s QR code';

  return (
    <View style={styles.camera}>
      <scanner.View
        isActive={isInFront}
        isTorchOn={isTorchOn}
        onCodeScanned={onFrame}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.frameArea}>
        <Svg viewBox="0 0 100 100" style={styles.frame}>
          <Path d={FRAME_PATH} fill="none" stroke={white} strokeWidth={2} />
        </Svg>
      </View>
      <View style={styles.controls}>
        <View style={styles.hint}>
          {isChecking && <ActivityIndicator size="small" color={white} />}
          <Text variant="notice" color="white" style={styles.hintText}>
            {isChecking ? 'Checking…' : hint}
          </Text>
        </View>
        {scanner.hasTorch() && (
          <Touchable
            role="switch"
            aria-label="Torch"
            aria-checked={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={[styles.torch, isTorchOn && styles.torchOn]}>
            <Icon name="flashlight" color={isTorchOn ? black : white} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** The camera, or the reason why it is off. */
export function Viewfinder(props: Props) {
  const {isInFront} = props;
  const permission = useCameraPermission(isInFront);
  const [hasFailed, setHasFailed] = useState(false);

  // Another app may have held the camera; each return tries it again.
  useEffect(() => setHasFailed(false), [isInFront]);

  if (permission === 'denied') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="Camera is off"
        message="Allow camera access to scan tickets. You can still search above."
        action={{label: 'Open settings', onPress: () => Linking.openSettings()}}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="warning"
        title="Camera isn’t available"
        message="Search above, or use a Bluetooth or USB scanner."
        action={{label: 'Try again', onPress: () => setHasFailed(false)}}
      />
    );
  }
  return permission === 'granted' ? (
    <Camera {...props} onError={() => setHasFailed(true)} />
  ) : (
    <View style={styles.camera} />
  );
}

// The overlay lies on the camera image, so it is the same in both themes.
const overlayColor = withAlpha(darkColors.black, 0.6);

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    marginHorizontal: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: darkColors.surface,
    overflow: 'hidden',
  },
  frameArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xxl,
  },
  frame: {width: '68%', height: '90%', maxWidth: 320, maxHeight: 320},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.md,
  },
  hint: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: overlayColor,
  },
  hintText: {flexShrink: 1},
  torch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: overlayColor,
  },
  torchOn: {backgroundColor: darkColors.white},
});
