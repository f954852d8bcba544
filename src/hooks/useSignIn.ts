import type { Session, SocialProvider } from '@homebaker/domain/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { showAlert } from '../services/alerts';
import { send } from '../services/http';
import {
  askProvider,
  offeredProviders,
  takeReturnedCredentials,
  type Credentials,
} from '../services/socialSignIn';
import { signedIn } from '../stores/session';
import { useAction } from './useAction';
import { useAndroidBack } from './useAndroidBack';
import { useAppNavigation } from './useAppNavigation';
import { useDestination } from './useDestination';
import type { Challenge } from './useEmailSignIn';
import { useAppDispatch, useAppSelector } from './useStore';

export function useSignIn() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const settings = useAppSelector(state => state.settings);
  const isPastFirstRun = useDestination() !== null;
  const [challenge, setChallenge] = useState<Challenge>({ email: null });
  useAndroidBack(challenge.email !== null, () => setChallenge({ email: null }));

  function finish(session: Session): void {
    dispatch(signedIn(session));
    // The first run asks for her name on its next step.
    if (!session.account.name && isPastFirstRun) {
      const action = { label: 'Add name', run: () => navigation.navigate('Profile') };
      showAlert({ tone: 'good', title: 'You are signed in. What should bakers call you?', action });
    }
  }

  // An action of its own, so that Retry sends the same credentials again.
  const exchange = useAction(async (body: Credentials) => {
    const { session, confirm } = await send('POST /auth/social', { body });
    return session ? finish(session) : confirm && setChallenge({ ...confirm, provider: body.provider });
  });
  const social = useAction(async (obtain: () => Promise<Credentials | null> | Credentials | null) => {
    const credentials = await obtain();
    return credentials && exchange.run(credentials);
  });
  const resume = useEffectEvent(() => void social.run(takeReturnedCredentials));
  useEffect(() => resume(), []);

  return {
    challenge,
    setChallenge,
    finish,
    offered: offeredProviders(settings),
    isAsking: social.busy,
    continueWith: (provider: SocialProvider) => social.run(() => askProvider(provider, settings)),
  };
}
