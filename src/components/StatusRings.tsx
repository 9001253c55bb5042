import {Animated, StyleSheet, View} from 'react-native';
import {usePulseAnimation} from '../hooks/usePulseAnimation';
import {radii, withAlpha} from '../styles';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  /** A color value from the theme, in the form #RRGGBB. */
  color: string;
  isPulsing?: boolean;
  size?: number;
}

const RING_SCALES = [1, 0.81, 0.64];

export function StatusRings({
  icon,
  color,
  isPulsing = false,
  size = 208,
}: Props) {
  const scale = usePulseAnimation(0.88, isPulsing);
  return (
    <View aria-hidden style={[styles.container, {width: size, height: size}]}>
      {RING_SCALES.map((ringScale, index) => (
        <Animated.View
          key={ringScale}
          style={[
            styles.ring,
            {
              width: size * ringScale,
              height: size * ringScale,
              backgroundColor: withAlpha(color, 0.04 + index * 0.02),
              transform: [{scale}],
            },
          ]}
        />
      ))}
      <Icon name={icon} size={size * 0.32} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', borderRadius: radii.pill},
});
