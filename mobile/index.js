import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createStoreAdapter } from './modules/store-billing';
import { App } from './src/App';
import { NativeTimePicker } from './src/features/reminders/components/NativeTimePicker';
import { createBilling } from './src/services/billing/createBilling';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createNotifier } from './src/services/notifier/createNotifier';

preventAutoHideAsync();

const services = {
  ...createDeviceServices(),
  billing: createBilling(createStoreAdapter(), Constants.expoConfig.extra?.apiUrl),
  notifier: createNotifier(),
  TimePicker: NativeTimePicker,
};

registerRootComponent(() => <App services={services} />);
