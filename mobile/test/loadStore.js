import { createStore } from '../src/store/createStore';
import { loadFamily } from '../src/store/thunks/launch';

/** Launches the store without any screen. Calling it again with the same services is a restart. */
export async function loadStore(services) {
  const store = createStore(services);
  await store.dispatch(loadFamily());
  return store;
}
