import { useEffect, useEffectEvent } from 'react';
import { useNetwork } from '../store/sync/networkStore';

/** For taking down an error that blamed the connection, once that is back. */
export function useOnReconnect(action: () => void): void {
  const onReconnect = useEffectEvent(action);
  useEffect(
    () => useNetwork.subscribe((now, before) => now.online && !before.online && onReconnect()),
    [],
  );
}
