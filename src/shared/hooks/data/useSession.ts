import {useRef} from 'react';
import {useStore} from 'zustand';
import {hasPermission, type Permission} from '@frondlet/core/permissions';
import type {
  Session,
  SessionService,
  SessionState,
  SignedInState,
  UserServices,
} from '../../../services/session/session.types';
import {useAppServices} from './useAppServices';

export type SessionActions = Pick<
  SessionService,
  'signIn' | 'signOut' | 'startSession' | 'setServerUrl'
>;

export interface ServerUrlSetting {
  serverUrl?: string;
  isEditable: boolean;
}

export function useSessionState(): SessionState {
  return useStore(useAppServices().session.state);
}

/** Keeps the last signed-in state, because a screen can render once more before sign-out unmounts it. */
export function useSignedInState<Selection>(
  select: (state: SignedInState) => Selection,
): Selection {
  const signedInState = useRef<SignedInState>(undefined);
  return useStore(useAppServices().session.state, state => {
    if (state.status === 'signedIn') {
      signedInState.current = state;
    }
    if (!signedInState.current) {
      throw new Error(`a data hook was mounted with status=${state.status}`);
    }
    return select(signedInState.current);
  });
}

export function useSession(): Session {
  return useSignedInState(state => state.session);
}

export function useUserServices(): UserServices {
  return useSignedInState(state => state.services);
}

export function usePermission(permission: Permission): boolean {
  return useSignedInState(state =>
    hasPermission(state.session.user.role, permission),
  );
}

export function useSessionActions(): SessionActions {
  return useAppServices().session;
}

export function useServerUrl(): ServerUrlSetting {
  const {device, session} = useAppServices();
  return {
    serverUrl: useStore(session.serverUrl),
    isEditable: device.fixedServerUrl === undefined,
  };
}
