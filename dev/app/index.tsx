import '@expo/metro-runtime';
import { createHttpClient } from '@handfast/core/api/http-client';
import { registerRootComponent } from 'expo';
import { device } from '@/device/device';
import { Root } from '@/root';
import { TestLogins } from './test-logins';
import { UnlockPrompt, askToUnlock } from './unlock-prompt';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const inboxUrl = process.env.EXPO_PUBLIC_INBOX_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');

const services = { ...device, api: createHttpClient(apiUrl), unlock: device.unlock ?? askToUnlock };

registerRootComponent(() => (
  <Root services={services}>
    {inboxUrl ? <TestLogins inboxUrl={inboxUrl} /> : null}
    <UnlockPrompt />
  </Root>
));
