import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/lib/device';
import { initializeMonitoring } from '@/lib/monitoring';
import { Root } from '@/root';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

initializeMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN);
const services = createDeviceServices(new URL(apiUrl).origin);

registerRootComponent(() => <Root services={services} />);
