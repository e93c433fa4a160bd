import { createContext, useCallback, useContext } from 'react';
import { useDispatch } from 'react-redux';

import { StorageWriteError } from '../services/storage/errors';

/** Holds a function that shows the failed-save dialog and resolves to whether to retry. */
export const RetryPromptContext = createContext(null);

/**
 * Returns `save(thunk)`, which dispatches `thunk` and offers Retry for as long as its write fails.
 * It resolves to `{ isSaved: true, result }`, or to `{ isSaved: false }` if the user declines.
 */
export function useSave() {
  const dispatch = useDispatch();
  const promptForRetry = useContext(RetryPromptContext);
  return useCallback(
    async (thunk) => {
      do {
        try {
          return { isSaved: true, result: await dispatch(thunk) };
        } catch (error) {
          if (!(error instanceof StorageWriteError)) {
            throw error;
          }
        }
      } while (await promptForRetry());
      return { isSaved: false };
    },
    [dispatch, promptForRetry],
  );
}
