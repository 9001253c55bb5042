import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {CartCorrectionNotice} from '../../../components/CartCorrectionNotice';
import {Screen} from '../../../components/Screen';
import {TabHeader} from '../../../components/TabHeader';
import {useIsWideWindow} from '../../../hooks/useIsWideWindow';
import {spacing} from '../../../styles';
import {CheckoutBar} from './CheckoutBar';

interface Props {
  title: string;
  /** A SearchField above the content. */
  search?: ReactNode;
  children: ReactNode;
}

/** The frame of Sell, Guests and Schedule. On a wide window the cart panel replaces its footer. */
export function CatalogScreen({title, search, children}: Props) {
  const navigation = useNavigation();
  const isWideWindow = useIsWideWindow();

  function openCart() {
    Keyboard.dismiss();
    navigation.navigate('Cart');
  }

  return (
    <Screen
      isFullWidth
      header={<TabHeader title={title} />}
      footer={
        !isWideWindow && (
          <>
            <CartCorrectionNotice style={styles.notice} />
            <CheckoutBar onPress={openCart} style={styles.checkoutBar} />
          </>
        )
      }>
      {search && <View style={styles.search}>{search}</View>}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.xl, paddingBottom: spacing.md},
  notice: {marginHorizontal: spacing.md, marginVertical: spacing.xs},
  checkoutBar: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
});
