import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createBilling } from '../src/services/billing/createBilling';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { getDevApiUrl } from './apiUrl';
import { createReminderServices } from './createReminderServices';
import { createSandboxStore } from './sandboxStore';

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  billing: createBilling(createSandboxStore(deviceServices), getDevApiUrl()),
  ...createReminderServices(),
};

registerRootComponent(() => <App services={services} />);
