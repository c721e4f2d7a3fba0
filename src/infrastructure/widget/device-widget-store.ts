import { Platform } from 'react-native';

import { type AndroidWidgetServices, createAndroidWidgetStore } from './android-widget-store';
import { createIosWidgetStore } from './ios-widget-store';
import type { WidgetStore } from './widget-store';

export function createDeviceWidgetStore(services: AndroidWidgetServices): WidgetStore {
  return Platform.OS === 'ios' ? createIosWidgetStore() : createAndroidWidgetStore(services);
}
