import { StorageWriteError } from '../../src/services/storage/errors';
import { createStore } from '../../src/store/createStore';

const FAILURE_RATE = 0.06;
const KILL_RATE = 0.015;

export const KILLED = Symbol('killed');

/**
 * One run of the app over `services.storage`. Any write can fail, and the process can be killed
 * before or after any write, after which none of its code continues.
 */
export function createFaultyProcess(services) {
  const { storage, random } = services;
  let isKilled = false;
  let reportKill;

  async function injectKill() {
    isKilled ||= random.getFraction() < KILL_RATE;
    if (isKilled) {
      reportKill(KILLED);
      await new Promise(() => {});
    }
  }

  function addFaults(write) {
    return async (...writeArguments) => {
      await injectKill();
      if (random.getFraction() < FAILURE_RATE) {
        throw new Error('Injected write failure');
      }
      await write(...writeArguments);
      await injectKill();
    };
  }

  const store = createStore({
    ...services,
    storage: {
      ...storage,
      setItem: addFaults(storage.setItem),
      removeItem: addFaults(storage.removeItem),
    },
  });

  /** Acts as a user who taps Retry until the write succeeds. */
  function dispatchWithRetry(thunk) {
    return store
      .dispatch(thunk)
      .catch((error) =>
        error instanceof StorageWriteError ? dispatchWithRetry(thunk) : Promise.reject(error),
      );
  }

  /** Resolves to the result of `task(dispatch)`, or to KILLED. */
  function runTask(task) {
    return new Promise((resolve, reject) => {
      reportKill = resolve;
      task(dispatchWithRetry).then(resolve, reject);
    });
  }

  return { getState: store.getState, runTask };
}
