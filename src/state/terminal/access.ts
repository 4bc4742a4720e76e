import { createStore } from 'zustand/vanilla';

import { keyLoginMayChangeServer, type SshLogin } from '../../panel/terminal/login';
import type { Runtime } from '../../runtime/runtime';
import { keptLoginOf, keyLoginConsents } from '../../storage/terminal';
import type { Session } from './session';

interface Parts {
  runtime: Runtime;
  serverId: string;
  session: Session;
  onFailure: (error: unknown) => void;
}

/** Chooses how to log in. A login that the user did not ask to keep lasts as long as this does. */
export function createAccess({ runtime, serverId, session, onFailure }: Parts) {
  const kept = keptLoginOf(runtime.services.keyStore, serverId);
  const consents = runtime.storage.open(keyLoginConsents);
  const state = createStore(() => ({ login: null as SshLogin | null, isKept: false, needsConsent: false }));

  return {
    state,
    loaded: Promise.all([kept.read(), consents.loaded]).then(([login]) =>
      state.setState({ login, isKept: login !== null }),
    ),

    connect() {
      const { login } = state.getState();
      const { phase } = session.state.getState();
      if (phase === 'connecting' || phase === 'connected') return;
      const { edition } = runtime.connections.serverOf(serverId);
      const needsConsent = !login && keyLoginMayChangeServer(edition) && !consents.state.getState()[serverId];
      state.setState({ needsConsent });
      if (!needsConsent) void session.open(login);
    },

    consent() {
      state.setState({ needsConsent: false });
      consents.put(serverId, true).catch(onFailure);
      void session.open(null);
    },

    /** Resolves to the reason for a failure. Only a login that worked is kept. */
    async logIn(login: SshLogin, isKept: boolean) {
      const failure = await session.open(login);
      if (failure) return failure;
      state.setState({ login, needsConsent: false });
      await (isKept ? kept.keep(login) : kept.forget()).then(() => state.setState({ isKept }), onFailure);
      return null;
    },

    async forget() {
      await kept.forget();
      state.setState({ login: null, isKept: false });
    },
  };
}
