import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { createMigrate, createTransform, persistReducer, persistStore } from 'redux-persist';
import { connectSession } from '../services/http';
import { loadToken, saveToken, stateStorage } from '../services/storage';
import { api } from './api';
import { signedOut, tokenLoaded } from './session';
import { slices, type AppState } from './slices';

/** Raise it, and add a migration with its test, whenever the shape of saved state changes. */
const SAVED_STATE_VERSION = 1;

const withoutToken = createTransform((session: AppState['session']) => ({ ...session, token: null }), null, {
  whitelist: ['session'],
});

const forgettingOnSignOut: Reducer<AppState> = (state, action) =>
  slices(signedOut.match(action) ? { settings: state?.settings, api: state?.api } : state, action);

export function createStore() {
  const reducer = persistReducer<AppState>(
    {
      key: 'homebaker',
      version: SAVED_STATE_VERSION,
      migrate: createMigrate({}),
      storage: stateStorage,
      blacklist: [api.reducerPath],
      transforms: [withoutToken],
      // The default gives up on a slow phone after five seconds, and then overwrites what was saved.
      timeout: 0,
    },
    forgettingOnSignOut,
  );
  const store = configureStore({
    reducer,
    middleware: defaults =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware),
  });
  const getToken = (): string | null => store.getState().session.token;
  connectSession({ getToken, onSignedOut: () => store.dispatch(signedOut()) });

  async function restore(): Promise<void> {
    let [token] = await Promise.all([
      loadToken().catch(() => null),
      new Promise<void>(done => persistStore(store, null, done)),
    ]);
    store.dispatch(tokenLoaded(token));
    store.subscribe(() => {
      if (getToken() !== token) {
        token = getToken();
        void saveToken(token);
        store.dispatch(token ? api.util.invalidateTags(['Account', 'Catalogue']) : api.util.resetApiState());
      }
    });
  }
  return { store, restored: restore() };
}

export type AppDispatch = ReturnType<typeof createStore>['store']['dispatch'];
