import { useState } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '../services/ServicesContext';
import { createStore } from './createStore';

/** Creates a store per mount, so a restart after an error begins from stored data. */
export function StoreProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createStore(services));
  return <Provider store={store}>{children}</Provider>;
}
