import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideWindow} from '../hooks/useIsWideWindow';
import {CartPanel} from '../screens/Cart/CartPanel';
import {createStyles, radii, sizes} from '../styles';

const CATALOG_TAB_NAMES = ['Sell', 'Guests', 'Schedule'];

interface Props {
  tabName: string | undefined;
  children: ReactNode;
}

/** On a wide window, puts one cart beside the catalog tabs and their tab bar. */
export function CartPanelLayout({tabName = '', children}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasPanel = useIsWideWindow() && CATALOG_TAB_NAMES.includes(tabName);

  return (
    <View style={styles.layout}>
      <View style={styles.tabs}>{children}</View>
      {hasPanel && (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[
            styles.panel,
            {marginTop: insets.top, paddingRight: insets.right},
          ]}>
          <CartPanel />
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  layout: {flex: 1, flexDirection: 'row', backgroundColor: colors.background},
  tabs: {flex: 1},
  panel: {
    width: sizes.cartPanelWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.barBackground,
  },
}));
