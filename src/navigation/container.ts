import {
  createNavigationContainerRef,
  getActionFromState,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import type { RootParamList } from '../helpers/routes';
import { linking } from './linking';

export const navigationRef = createNavigationContainerRef<RootParamList>();

/** Opens an app path such as `/orders/ID`, waiting for the navigator on a cold start. */
export function openLink(path: string): void {
  if (!navigationRef.isReady()) {
    const stopWaiting = navigationRef.addListener('ready', () => {
      stopWaiting();
      openLink(path);
    });
    return;
  }
  const state = getStateFromPath(path, linking.config);
  const action = state && getActionFromState(state, linking.config);
  if (action) {
    navigationRef.dispatch(action);
  }
}

export function isShowing(path: string): boolean {
  const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  return state !== undefined && getPathFromState(state, linking.config).split('?')[0] === path;
}
