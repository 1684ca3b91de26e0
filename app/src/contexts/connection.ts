import type { ApiClient } from '@handfast/core/api/client';
import { isRefusal } from '@handfast/core/errors';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Device } from '@/device/device';
import { observeClient } from '@/queries/observe-client';

/** A phone can have a network and still not reach us, so each call's outcome counts too. */
export function withOnlineTracking(api: ApiClient): ApiClient {
  return observeClient(api, ({ error }) => {
    if (!isRefusal(error, 'timeout')) onlineManager.setOnline(!isRefusal(error, 'offline'));
  });
}

/** Makes what is on screen refresh when the network, or the person, comes back. */
export function useDeviceSignals(network: Device['network']): void {
  useEffect(() => network.watch((connected) => onlineManager.setOnline(connected)), [network]);
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => watch.remove();
  }, []);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
