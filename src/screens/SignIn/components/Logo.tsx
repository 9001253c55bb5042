import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Icon} from '../../../components/Icon';
import {logoGradient, useTheme} from '../../../styles';

const SIZE = 64;

export function Logo() {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.logo}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="logo" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={logoGradient.start} />
            <Stop offset="1" stopColor={logoGradient.end} />
          </LinearGradient>
        </Defs>
        <Rect width={SIZE} height={SIZE} rx={18} fill="url(#logo)" />
      </Svg>
      <View style={styles.ticket}>
        <Icon name="ticket-confirmation" size={38} color={colors.white} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticket: {transform: [{rotate: '-20deg'}]},
});
