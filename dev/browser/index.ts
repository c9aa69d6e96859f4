import '@expo/metro-runtime';

import { startApp } from '@/start';

import { createBrowserServices } from './browser-services';

startApp(createBrowserServices());
