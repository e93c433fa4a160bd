import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { loadFamily } from '../../../store/thunks/launch';
import { RestartView } from './RestartView';

/** Renders `children` once stored data is loaded. The splash screen covers the wait. */
export function FamilyLoader({ children }) {
  const dispatch = useDispatch();
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (status === 'loading') {
      dispatch(loadFamily()).then(
        () => setStatus('loaded'),
        () => setStatus('failed'),
      );
    }
  }, [dispatch, status]);

  if (status === 'failed') {
    return (
      <RestartView
        title="Brushwood didn’t open"
        message="We couldn’t read the saved profiles. Nothing has been erased."
        onRestart={() => setStatus('loading')}
      />
    );
  }
  return status === 'loaded' ? children : null;
}
