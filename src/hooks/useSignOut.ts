import { showAlert } from '../services/alerts';
import { request, send } from '../services/http';
import { signedOut } from '../stores/session';
import { useAction } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useStore';

const PATIENCE_MS = 4000;

/** Each way of leaving. They bypass the cache, whose reset at sign-out would abort them. */
export function useSignOut() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function leave(): void {
    navigation.reset({ routes: [{ name: 'Buyer' }] });
    dispatch(signedOut());
  }
  return {
    // The device is cleared whether or not the server can be told.
    here: useAction(() =>
      request({ method: 'POST', url: '/auth/sign-out', data: {}, timeout: PATIENCE_MS }).then(leave, leave),
    ),
    everywhere: useAction(() => send('POST /auth/sign-out-everywhere', {}).then(leave)),
    forGood: useAction(async () => {
      await send('DELETE /me', {});
      leave();
      showAlert({ tone: 'good', title: 'Your account has been deleted.' });
    }),
  };
}
