import { createMemoryApi } from '@handfast/dev/memory-api/index';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Providers } from '@/contexts/providers';
import { createSignInStore } from '@/contexts/sign-in-store';
import { device } from '@/device/device';

const RENDER_DELAY_MS = 50;

function createMemoryStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** Advances Jest's fake timers, which `launchApp` enables. */
export function advanceTimers(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** React Native rejects a string outside `Text`, and the test renderer does not. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(findStringsOutsideText);
}

async function waitForRender() {
  await advanceTimers(RENDER_DELAY_MS);
  expect(findStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
}

/** Creates a device with empty storage whose app calls the in-memory `ApiClient`. */
export function createPhone(serviceOverrides = {}) {
  const backend = createMemoryApi();
  const services = {
    ...device,
    api: backend.api,
    storage: createMemoryStore(),
    secrets: createMemoryStore(),
    files: { pick: jest.fn(), share: jest.fn(async () => {}), clear: jest.fn(async () => {}) },
    locale: { languageTags: () => ['en-GB'], region: () => 'GB', timeZone: () => 'Europe/London' },
    network: { watch: () => () => {} },
    ...serviceOverrides,
  };
  return {
    backend,
    services,
    /** Renders the whole app at `url`, signed in as `user` if given. A second call simulates a restart. */
    async launchApp(url = '/', user?) {
      if (!screen.isDetached) screen.unmount();
      if (user) await createSignInStore(services, () => {}).startSession(user);
      const app = renderRouter('./src/app', {
        initialUrl: url,
        wrapper: ({ children }) => <Providers services={services}>{children}</Providers>,
      });
      await waitForRender();
      return app;
    },
  };
}

/** Like `createPhone`, with an eligible account `owner` on the backend. */
export async function createPhoneWithOwner(serviceOverrides = {}) {
  const phone = createPhone(serviceOverrides);
  return { ...phone, owner: await signUp(phone.backend, createPerson('Marta Okafor')) };
}

/** If several controls match, presses the last, which is the one in the open sheet. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await waitForRender();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForRender();
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
