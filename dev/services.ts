import type { PlatformServices } from '@/lib/services';

import { createFakeAppStore } from './billing/fake-app-store';
import { createFakeBilling } from './billing/fake-billing';
import { addOfflineSwitch } from './offline-switch';
import type { DevPlatform } from './platform';
import { addSampleClips } from './sample-clips';

/** Returns the platform's services under the control of the developer menu. */
export function addDeveloperControls({ services, downloadClip }: DevPlatform): PlatformServices {
  const billing = createFakeBilling(createFakeAppStore(services.transport));
  return addSampleClips(addOfflineSwitch({ ...services, billing }), downloadClip);
}
