import { discoveryApi } from './discoveryApi';
import { settingsApi } from './settings';
import type { AppState } from './slices';
import type { AppDispatch } from './store';

/** Asks for what the first screen needs, so that the answers travel while a slow phone draws it. */
export function askAhead(dispatch: AppDispatch, getState: () => AppState): void {
  const { destination } = getState().place;
  dispatch(settingsApi.util.prefetch('settings', undefined, {}));
  if (destination) {
    dispatch(
      discoveryApi.util.prefetch('home', { query: { lat: destination.lat, lng: destination.lng } }, {}),
    );
  }
}
