import '@expo/metro-runtime';
import { createHttpClient } from '@handfast/core/api/http-client';
import { registerRootComponent } from 'expo';
import { device } from '@/device/device';
import { getServerUrl } from '@/device/server-address';
import { Root } from '@/root';

const services = { ...device, api: createHttpClient(getServerUrl()) };

registerRootComponent(() => <Root services={services} />);
