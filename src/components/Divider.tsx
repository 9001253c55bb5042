import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyles} from '../styles';

export function Divider({style}: {style?: StyleProp<ViewStyle>}) {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = createStyles(({colors}) => ({
  divider: {height: 1, backgroundColor: colors.border},
}));
