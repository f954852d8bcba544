import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { RootParamList } from '../helpers/routes';
import { serverOrigin } from '../services/origin';
import { hasRestarted } from '../services/restart';
import { ROUTES } from './routes';

export const linking: LinkingOptions<RootParamList> = {
  prefixes: ['homebaker://', serverOrigin],
  getInitialURL: async () => (hasRestarted() ? null : Linking.getInitialURL()),
  config: {
    // Back from a linked screen leads to Home.
    initialRouteName: 'Buyer',
    screens: Object.fromEntries(ROUTES.map(({ name, path, screens }) => [name, { path, screens }])),
  },
};
