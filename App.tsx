import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { bundledContent } from './src/catalogue/bundled';
import { createCatalogue } from './src/catalogue/catalogue';
import { Root } from './src/components/shell/Root';
import { deviceClock } from './src/services/clock';
import { haptic } from './src/services/haptics';
import { createNetwork } from './src/services/network';
import { createStorePurchase } from './src/services/purchase';
import { createReminders } from './src/services/reminders';
import { share } from './src/services/share';
import type { Services } from './src/services/types';

const services: Services = {
  catalogue: createCatalogue(bundledContent),
  clock: deviceClock,
  network: createNetwork(),
  purchase: createStorePurchase(),
  reminders: createReminders(),
  openStorage: createAsyncStorage,
  haptic,
  share,
  random: Math.random,
};

export function App(): ReactElement {
  return <Root services={services} />;
}
