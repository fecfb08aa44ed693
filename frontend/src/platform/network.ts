import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connection, NetworkMonitor } from '@/core/ports';

function connectionOf({ isConnected, type, details }: NetInfoState): Connection {
  const expensive =
    details !== null && 'isConnectionExpensive' in details && details.isConnectionExpensive;
  return { online: isConnected !== false, metered: type === 'cellular' || expensive === true };
}

export async function watchNetwork(): Promise<NetworkMonitor> {
  // By default NetInfo pings an outside host. Our own requests tell us all that a ping could.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const first = connectionOf(await NetInfo.fetch());
  const connection = createStore(() => first);
  NetInfo.addEventListener((state) => {
    const [next, last] = [connectionOf(state), connection.getState()];
    if (next.online !== last.online || next.metered !== last.metered) connection.setState(next);
  });
  return { current: connection.getState, subscribe: connection.subscribe };
}
