import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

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
  OrderDetail: {orderId: string};
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

// Types `useNavigation()` throughout the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
