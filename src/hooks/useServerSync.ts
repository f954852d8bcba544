import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchChanges } from '../services/live';
import { useMeQuery } from '../stores/accountApi';
import { api } from '../stores/api';
import { useSettingsQuery } from '../stores/settings';
import { useAppDispatch, useAppSelector } from './useStore';

/** Keeps what is on screen current: on live updates, on reconnection and on return to the foreground. */
export function useServerSync(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector(state => state.session.token);
  useSettingsQuery();
  useMeQuery(undefined, { skip: !token });

  useEffect(
    () => (token ? watchChanges(token, topics => dispatch(api.util.invalidateTags([...topics]))) : undefined),
    [token, dispatch],
  );

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
        const foreground = AppState.addEventListener('change', state =>
          dispatch(state === 'active' ? onFocus() : onFocusLost()),
        );
        const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) =>
          dispatch(isConnected === false ? onOffline() : onOnline()),
        );
        return () => {
          foreground.remove();
          stopWatchingNetwork();
        };
      }),
    [dispatch],
  );
}
