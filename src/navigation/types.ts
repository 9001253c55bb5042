import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {PaymentParams} from '../features/checkout/openPayment';

export type HomeTabParamList = {
  Sell: undefined;
  Guests: undefined;
  Schedule: undefined;
  CheckIn: undefined;
  Lookup: undefined;
  Summary: undefined;
};

export type RootStackParamList = {
  CompanyPicker: undefined;
  EventPicker: {organizationId: string};
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  Cart: undefined;
  Payment: PaymentParams;
  /** `isNewSale` is set for the cart's own order. */
  Receipt: {orderId: string; exchangeId?: string; isNewSale?: boolean};
  OrderDetail: {orderId: string};
  Refund: {orderId: string};
  RefundStatus: {refundId: string};
  Exchange: {orderId: string};
  Approvals: undefined;
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

// Types `useNavigation()` throughout the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
