import '@expo/metro-runtime';

import AppRoot from '@/components/shell/AppRoot';
import { createDeviceServices } from '@/services';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
