import {useEffect, useState} from 'react';
import {RESULT_TIMEOUT} from '../../../domain/payments/rules';

/** Returns true once `isWaiting` has been true for `RESULT_TIMEOUT` without interruption. */
export const useResultTimeout = (isWaiting: boolean): boolean => {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (isWaiting) {
      const timer = setTimeout(() => setHasTimedOut(true), RESULT_TIMEOUT);
      return () => {
        clearTimeout(timer);
        setHasTimedOut(false);
      };
    }
  }, [isWaiting]);
  return hasTimedOut;
};
