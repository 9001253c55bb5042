import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, sizes} from '../styles';
import {OfflineBanner} from './OfflineBanner';

interface Props {
  /** A TabHeader or StackHeader. */
  header?: ReactNode;
  /** Fixed at the bottom and above the keyboard; usually an ActionBar. */
  footer?: ReactNode;
  /** Lifts the width limit that keeps forms readable on a tablet. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The root of every screen: safe areas, offline banner, keyboard avoidance. */
export function Screen({header, footer, isFullWidth, children}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so its inset is not needed twice.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <OfflineBanner />
      <View
        style={[
          styles.body,
          !isFullWidth && styles.boundedWidth,
          !footer && {paddingBottom: bottomInset},
        ]}>
        {header}
        {children}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1, width: '100%', alignSelf: 'center'},
  boundedWidth: {maxWidth: sizes.maxContentWidth},
}));
