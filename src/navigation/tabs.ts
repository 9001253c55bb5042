import type {ComponentType} from 'react';
import type {Permission} from '../api/generatedApi';
import type {IconName} from '../components/Icon';
import {GuestsScreen} from '../screens/Catalog/GuestsScreen';
import {ScheduleScreen} from '../screens/Catalog/ScheduleScreen';
import {SellScreen} from '../screens/Catalog/SellScreen';
import {CheckInScreen} from '../screens/CheckIn/CheckInScreen';
import {LookupScreen} from '../screens/Lookup/LookupScreen';
import {SummaryScreen} from '../screens/Summary/SummaryScreen';
import type {HomeTabParamList} from './types';

interface TabDefinition {
  name: keyof HomeTabParamList;
  title: string;
  component: ComponentType;
  permission: Permission;
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS: TabDefinition[] = [
  {
    name: 'Sell',
    title: 'Sell',
    component: SellScreen,
    permission: 'sell',
    icon: 'ticket-confirmation-outline',
    selectedIcon: 'ticket-confirmation',
  },
  {
    name: 'Guests',
    title: 'Guests',
    component: GuestsScreen,
    permission: 'sell',
    icon: 'account-star-outline',
    selectedIcon: 'account-star',
  },
  {
    name: 'Schedule',
    title: 'Schedule',
    component: ScheduleScreen,
    permission: 'sell',
    icon: 'calendar-clock-outline',
    selectedIcon: 'calendar-clock',
  },
  {
    name: 'CheckIn',
    title: 'Check-in',
    component: CheckInScreen,
    permission: 'check_in',
    icon: 'qrcode-scan',
    selectedIcon: 'qrcode-scan',
  },
  {
    name: 'Lookup',
    title: 'Lookup',
    component: LookupScreen,
    permission: 'check_in',
    icon: 'magnify',
    selectedIcon: 'magnify',
  },
  {
    name: 'Summary',
    title: 'Summary',
    component: SummaryScreen,
    permission: 'view_reports',
    icon: 'chart-box-outline',
    selectedIcon: 'chart-box',
  },
];
