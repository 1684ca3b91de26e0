import { createMemoryApi } from '@handfast/dev/memory-api/index';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Providers } from '@/contexts/providers';
import { createSignInStore } from '@/contexts/sign-in-store';
import { device } from '@/device/device';

function memoryStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** Moves the app's timers on. They are fake from the first `launch`. */
export function elapse(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** A phone with the app installed, which talks to the in-memory `ApiClient`. */
export function createPhone(otherServices = {}) {
  const backend = createMemoryApi();
  const services = {
    ...device,
    api: backend.api,
    storage: memoryStore(),
    secrets: memoryStore(),
    files: { share: jest.fn(async () => {}), clear: jest.fn(async () => {}) },
    locale: { languageTags: () => ['en-GB'], region: () => 'GB', timeZone: () => 'Europe/London' },
    network: { watch: () => () => {} },
    ...otherServices,
  };
  return {
    backend,
    services,
    /** Starts the whole app at `url`, signed in as `user` if one is given. Calling it again is a restart. */
    async launch(url = '/', user?) {
      if (!screen.isDetached) screen.unmount();
      if (user) await createSignInStore(services, () => {}).start(user);
      const app = renderRouter('./src/app', {
        initialUrl: url,
        wrapper: ({ children }) => <Providers services={services}>{children}</Providers>,
      });
      await elapse(50);
      return app;
    },
  };
}

/** Of several with one name, the last is the one in the open sheet. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await elapse(50);
}

export async function fill(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await elapse(50);
}

export function see(text: string | RegExp) {
  return screen.findByText(text);
}
