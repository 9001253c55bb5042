import {StyleSheet, View} from 'react-native';
import {useTheme, withAlpha, type Tone} from '../styles';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({icon, tone = 'accent', size = 40}: Props) {
  const {solid} = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: withAlpha(solid, 0.12),
        },
      ]}>
      <Icon name={icon} size={size / 2} color={solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
