import '@expo/metro-runtime';

import { startApp } from '@/start';

import { createBrowserServices } from './browser-services';
import { seedFromUrl, showSeedError } from './seed-from-url';

import './hidden-screens.css';

const services = createBrowserServices();

seedFromUrl(services.keyValueStore).then(() => startApp(services), showSeedError);
