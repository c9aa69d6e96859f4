import { createDeviceServices } from '@/services/device/device-services';
import { startApp } from '@/start';

startApp(createDeviceServices());
