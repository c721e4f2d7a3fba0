import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { AppRoot } from '@/application/app-root';
import { createDeviceServices } from '@/application/runtime/create-device-services';
import { createWidgetTaskHandler } from '@/infrastructure/widget/android-widget-store';

const services = createDeviceServices();
const routeContext = require.context('./app');

void preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { services, routeContext }));
registerWidgetTaskHandler(createWidgetTaskHandler(services));
