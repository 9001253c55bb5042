import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {TitleHeader} from '../../../components/TitleHeader';
import {spacing} from '../../../styles';

/** A picker is either the first screen or opened from another, which adds a back button. */
export function PickerHeader(props: ComponentProps<typeof TitleHeader>) {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );
  return (
    <TitleHeader
      {...props}
      isCompact={!isFirstScreen}
      leading={
        !isFirstScreen && (
          <View style={styles.back}>
            <IconButton
              icon="chevron-left"
              label="Back"
              onPress={() => navigation.goBack()}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  back: {marginRight: spacing.xs},
});
