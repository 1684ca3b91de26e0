import { useMemo, type ReactNode } from 'react';
import { withOnlineTracking, useDeviceSignals } from './connection';
import { PreferencesProvider } from './preferences';
import { ServicesContext, type Services } from './services';
import { SessionProvider } from './session';

export function Providers({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const watched = useMemo(() => ({ ...services, api: withOnlineTracking(services.api) }), [services]);
  useDeviceSignals(services.network);
  return (
    <ServicesContext value={watched}>
      <PreferencesProvider>
        <SessionProvider>{children}</SessionProvider>
      </PreferencesProvider>
    </ServicesContext>
  );
}
