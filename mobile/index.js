import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

preventAutoHideAsync();

const services = {
  ...createDeviceServices(),
};

registerRootComponent(() => <App services={services} />);
