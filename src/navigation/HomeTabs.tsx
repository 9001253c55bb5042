import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {useCheckoutResumption} from '../hooks/useCheckoutResumption';
import {useWorkspace} from '../hooks/useWorkspace';
import {typography, useTheme} from '../styles';
import {CartPanelLayout} from './CartPanelLayout';
import {TABS} from './tabs';
import type {HomeTabParamList} from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<HomeTabParamList>();

function createIconRenderer(icon: IconName, selectedIcon: IconName) {
  return ({focused, color}: {focused: boolean; color: string}) => (
    <Icon name={focused ? selectedIcon : icon} size={25} color={color} />
  );
}

export function HomeTabs() {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {permissions} = useWorkspace().membership;
  useCheckoutResumption();

  return (
    <Tab.Navigator
      layout={({state, children}) => (
        <CartPanelLayout tabName={state.routes[state.index]?.name}>
          {children}
        </CartPanelLayout>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // Six labels share one row; iOS enlarges them on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, {height: TAB_BAR_HEIGHT + insets.bottom}],
      }}>
      {TABS.filter(tab => permissions.includes(tab.permission)).map(tab => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={{
            title: tab.title,
            tabBarIcon: createIconRenderer(tab.icon, tab.selectedIcon),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {paddingTop: 3},
  label: {
    ...typography.tab,
    // The navigator's default weight would make Android look for another font file.
    fontWeight: 'normal',
    // Extends over the tab's padding, so that six labels fit in 360 points.
    marginHorizontal: -5,
    maxWidth: '120%',
  },
});
