import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from '@/application/app-root';
import { createDeviceServices } from '@/application/runtime/create-device-services';

const services = createDeviceServices();
const routeContext = require.context('./app');

void preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { services, routeContext }));
