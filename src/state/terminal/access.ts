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
  const state = createStore(() => ({
    login: null as SshLogin | null,
    isKept: false,
    needsConsent: false,
    /** The shell, or the last try at one, went by an SSH login rather than by the API key. */
    triedLogin: false,
  }));

  async function open(login: SshLogin | null) {
    state.setState({ triedLogin: login !== null, needsConsent: false });
    return session.open(login);
  }

  function openWithApiKey() {
    const { edition } = runtime.connections.serverOf(serverId);
    if (keyLoginMayChangeServer(edition) && !consents.state.getState()[serverId]) {
      session.close('closed');
      state.setState({ needsConsent: true });
    } else void open(null);
  }

  return {
    state,
    loaded: Promise.all([kept.read(), consents.loaded]).then(([login]) =>
      state.setState({ login, isKept: login !== null, triedLogin: login !== null }),
    ),
    openWithApiKey,

    /** Opens a shell in the way that was last chosen. */
    connect() {
      const { login, triedLogin } = state.getState();
      const { phase } = session.state.getState();
      if (phase === 'connecting' || phase === 'connected') return;
      if (login && triedLogin) void open(login);
      else openWithApiKey();
    },

    consent() {
      consents.put(serverId, true).catch(onFailure);
      void open(null);
    },

    /** Resolves to the reason for a failure. Only a login that worked is kept. */
    async logIn(login: SshLogin, isKept: boolean) {
      const failure = await open(login);
      // aaPanel 6.3 joins a shell that is still open without looking at the login.
      if (failure || session.state.getState().isJoined) return failure;
      state.setState({ login });
      await (isKept ? kept.keep(login) : kept.forget()).then(() => state.setState({ isKept }), onFailure);
      return null;
    },

    async forget() {
      await kept.forget();
      state.setState({ login: null, isKept: false });
    },
  };
}
