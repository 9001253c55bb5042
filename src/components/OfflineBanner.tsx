import {View} from 'react-native';
import {OFFLINE_MESSAGE} from '../api/errorMessages';
import {useLazyGetHealthQuery} from '../features/connection/connectionApi';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useIsOffline} from '../hooks/useIsOffline';
import {createStyles, spacing, useTheme} from '../styles';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  const {colors} = useTheme();
  const [checkHealth] = useLazyGetHealthQuery({
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();

  if (!isOffline) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Icon name="wifi-off" size={20} color={colors.onAttention} />
      {/* In large text, the full message would cover a third of a small screen. */}
      <Text
        aria-label={OFFLINE_MESSAGE}
        variant="captionStrong"
        color="onAttention"
        style={styles.message}>
        {isLargeText ? 'You’re offline' : OFFLINE_MESSAGE}
      </Text>
      <Button
        label="Retry"
        accessibilityLabel="Retry connection"
        variant="link"
        labelColor="onAttention"
        onPress={() => checkHealth()}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.attention,
  },
  message: {flex: 1, paddingVertical: spacing.xs},
}));
