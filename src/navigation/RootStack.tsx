import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {Membership} from '../api/generatedApi';
import {useReduceMotion} from '../hooks/useReduceMotion';
import {ApprovalsScreen} from '../screens/Approvals/ApprovalsScreen';
import {CartScreen} from '../screens/Cart/CartScreen';
import {ExchangeScreen} from '../screens/Exchange/ExchangeScreen';
import {OrderDetailScreen} from '../screens/OrderDetail/OrderDetailScreen';
import {PaymentScreen} from '../screens/Payment/PaymentScreen';
import {CompanyPickerScreen} from '../screens/Pickers/CompanyPickerScreen';
import {EventPickerScreen} from '../screens/Pickers/EventPickerScreen';
import {ReceiptScreen} from '../screens/Receipt/ReceiptScreen';
import {RefundScreen} from '../screens/Refund/RefundScreen';
import {RefundStatusScreen} from '../screens/Refund/RefundStatusScreen';
import {useTheme} from '../styles';
import {HomeTabs} from './HomeTabs';
import {createNavigationTheme} from './navigationTheme';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface Props {
  memberships: Membership[];
  hasEvent: boolean;
}

/** Opens on the first screen that applies: Home, the company picker or the event picker. */
export function RootStack({memberships, hasEvent}: Props) {
  const theme = useTheme();
  const animation = useReduceMotion() ? 'none' : 'default';

  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        {hasEvent && (
          <Stack.Group>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="Cart" component={CartScreen} />
            <Stack.Screen
              name="Payment"
              component={PaymentScreen}
              options={{gestureEnabled: false}}
            />
            <Stack.Screen name="Receipt" component={ReceiptScreen} />
            <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
            <Stack.Screen name="Refund" component={RefundScreen} />
            <Stack.Screen name="RefundStatus" component={RefundStatusScreen} />
            <Stack.Screen name="Exchange" component={ExchangeScreen} />
            <Stack.Screen name="Approvals" component={ApprovalsScreen} />
          </Stack.Group>
        )}
        {memberships.length > 1 && (
          <Stack.Screen name="CompanyPicker" component={CompanyPickerScreen} />
        )}
        <Stack.Screen
          name="EventPicker"
          component={EventPickerScreen}
          initialParams={{organizationId: memberships[0]?.organizationId}}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
