import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import { NativeTimePicker } from './src/features/reminders/components/NativeTimePicker';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createNotifier } from './src/services/notifier/createNotifier';

preventAutoHideAsync();

const services = {
  ...createDeviceServices(),
  notifier: createNotifier(),
  TimePicker: NativeTimePicker,
};

registerRootComponent(() => <App services={services} />);
