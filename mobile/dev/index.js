import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createReminderServices } from './createReminderServices';

const services = {
  ...createDeviceServices(),
  ...createReminderServices(),
};

registerRootComponent(() => <App services={services} />);
