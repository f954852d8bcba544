import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import User from 'lucide-react-native/icons/user';
import type { BuyerTabParams } from '../../helpers/routes';
import { lazyScreen, pathsOf, type ScreenRoute } from '../screens';
import { createTabs, type TabRoute } from '../tabs';

const tabs: TabRoute<keyof BuyerTabParams>[] = [
  {
    name: 'Home',
    path: '',
    title: 'Home',
    icon: House,
    component: lazyScreen(() => import('../../components/home/HomeScreen')),
  },
  {
    name: 'Orders',
    path: 'orders',
    title: 'Orders',
    icon: ReceiptText,
    component: lazyScreen(() => import('../../components/orders/OrdersScreen'), 'user'),
  },
  {
    name: 'Account',
    path: 'account',
    title: 'Account',
    icon: User,
    component: lazyScreen(() => import('../../components/account/AccountScreen'), 'user'),
  },
];

export const buyerRoutes: ScreenRoute[] = [
  { name: 'Buyer', path: '', title: 'Homebaker', component: createTabs(tabs), screens: pathsOf(tabs) },
];
