import House from 'lucide-react-native/icons/house';
import Palette from 'lucide-react-native/icons/palette';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import HomeScreen from '../../components/home/HomeScreen';
import { afterFirstRun } from '../../components/signIn/FirstRun';
import type { BuyerTabParams } from '../../helpers/routes';
import { lazyScreen, pathsOf, type ScreenRoute } from '../screens';
import { createTabs, type TabRoute } from '../tabs';

const tabs: TabRoute<keyof BuyerTabParams>[] = [
  {
    name: 'Home',
    path: '',
    title: 'Home',
    icon: House,
    // Not lazy: most visits start here, and would wait for another round of scripts.
    component: HomeScreen,
  },
  {
    name: 'Search',
    path: 'search',
    title: 'Search',
    icon: Search,
    component: lazyScreen(() => import('../../components/search/SearchScreen')),
  },
  {
    name: 'Design',
    path: 'design',
    title: 'Design',
    icon: Palette,
    component: lazyScreen(() => import('../../components/designs/DesignScreen')),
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
  {
    name: 'Buyer',
    path: '',
    title: 'Homebaker',
    component: afterFirstRun(createTabs(tabs)),
    screens: pathsOf(tabs),
  },
];
