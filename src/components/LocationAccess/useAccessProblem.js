import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { getAccessProblem } from '../../services/location/locationAccess.js';
import { useServices } from '../hooks/useServices.js';

// Polled, because Android's quick settings switch location off without any app state change.
const POLL_INTERVAL_MS = 1000;

/** Returns the current result of getAccessProblem, or undefined until it is known. */
export function useAccessProblem() {
  const { location } = useServices();
  const [problem, setProblem] = useState();
  useEffect(() => {
    const updateProblem = () => location.getAccess().then(getAccessProblem).then(setProblem, noop);
    updateProblem();
    const timer = setInterval(updateProblem, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [location]);
  return problem;
}
