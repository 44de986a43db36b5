import { useState } from 'react';

import { usePlatform } from '../platform/platform-context';
import { isInEthiopia } from '../utils/area';

/** `failure` is null, 'denied', 'unavailable' or 'outsideEthiopia'. */
export const useCurrentLocation = (onLocated) => {
  const { location } = usePlatform();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState(null);

  const clearFailure = () => setFailure(null);

  const requestLocation = async () => {
    clearFailure();
    setIsLocating(true);
    const { status, coordinates } = await location.getCurrentCoordinates();
    setIsLocating(false);

    if (status !== 'located') setFailure(status);
    else if (!isInEthiopia(coordinates)) setFailure('outsideEthiopia');
    else onLocated(coordinates);
  };

  return { requestLocation, isLocating, failure, clearFailure };
};
