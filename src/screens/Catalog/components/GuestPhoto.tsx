import {useState} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {Guest} from '../../../api/generatedApi';
import {Text} from '../../../components/Text';
import {useServices} from '../../../hooks/useServices';
import {createStyles, type TextVariant} from '../../../styles';
import {getInitials} from '../../../utils/text';

interface Props {
  guest: Guest;
  initialsVariant: TextVariant;
  style: StyleProp<ViewStyle>;
}

/** Shows initials until the photo has loaded, and when it is missing or fails. */
export function GuestPhoto({
  guest: {name, photoUrl},
  initialsVariant,
  style,
}: Props) {
  const styles = useStyles();
  const {apiBaseUrl} = useServices();
  const uri = photoUrl?.startsWith('/') ? apiBaseUrl + photoUrl : photoUrl;
  // A URL instead of a flag, because the list reuses this component for other guests.
  const [loadedUri, setLoadedUri] = useState<string>();

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {loadedUri !== uri && (
        <Text variant={initialsVariant} color="accent">
          {getInitials(name)}
        </Text>
      )}
      {uri ? (
        <Image
          key={uri}
          source={{uri}}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onLoad={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({tones}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tones.accent.fill,
  },
}));
