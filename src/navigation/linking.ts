import type { LinkingOptions } from '@react-navigation/native';
import type { RootParamList } from '../helpers/routes';
import { serverOrigin } from '../services/origin';
import { ROUTES } from './routes';

export const linking: LinkingOptions<RootParamList> = {
  prefixes: ['homebaker://', serverOrigin],
  config: {
    // Back from a linked screen leads to Home.
    initialRouteName: 'Buyer',
    screens: Object.fromEntries(ROUTES.map(({ name, path, screens }) => [name, { path, screens }])),
  },
};
