import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createPhoneServices } from '@/platform/createPhoneServices';
import { synchronizeRootBackground } from '@/platform/rootBackground';

const backendUrl = process.env.EXPO_PUBLIC_API_URL;
if (!backendUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the account server URL');

const services = createPhoneServices(backendUrl);

void preventAutoHideAsync();
synchronizeRootBackground();
registerRootComponent(() => createElement(App, { services }));
