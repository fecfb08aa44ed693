import { AppState } from 'react-native';
import { systemClock } from '@/core/ports';
import { Session } from '@/core/session/session';
import { newId } from '@/platform/ids';
import { deviceStore } from '@/platform/key-value';
import { watchNetwork } from '@/platform/network';
import { serverUrl } from '@/platform/server-url';
import { claimInstance } from '@/platform/sole-instance';
import { tokenVault } from '@/platform/token-vault';
import { deviceTransport } from '@/platform/transport';
import { equipRider, type Rider } from './rider';

export interface RunningApp {
  session: Session<Rider>;
  /** Takes the rider's data over from another tab. */
  takeOver: () => void;
}

async function launch(): Promise<RunningApp> {
  const session = new Session({
    serverUrl: serverUrl(),
    transport: deviceTransport(serverUrl()),
    storage: deviceStore,
    vault: tokenVault,
    network: await watchNetwork(),
    clock: systemClock,
    random: Math.random,
    newId,
    equip: equipRider,
  });
  const takeOver = claimInstance({
    gained: () => void session.restore(),
    lost: () => void session.standBack(),
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void session.rider?.sync.now();
  });
  return { session, takeOver };
}

/**
 * The one place where the device's adapters meet the core. Screens and background tasks share this
 * instance, since two would each run the upload queue.
 */
class Runtime {
  private launched?: Promise<RunningApp>;

  app(): Promise<RunningApp> {
    return (this.launched ??= launch());
  }

  /** For a phone's background tasks. Undefined if nobody is signed in. */
  async rider(): Promise<Rider | undefined> {
    const { session } = await this.app();
    await session.restore();
    return session.rider;
  }
}

export const runtime = new Runtime();
