import { useEffect, useRef } from 'react';

import { useMe } from './use-me';
import { refreshQueries } from '../services/query-cache';

const ALL_QUERIES_KEY = [];

/** Refetches everything after a pass: responses to an unverified user omit other people's photos. */
export const useRefreshOnVerified = () => {
  const isVerified = useMe().data.verification === 'verified';
  const wasVerifiedRef = useRef(isVerified);

  useEffect(() => {
    if (isVerified && !wasVerifiedRef.current) refreshQueries(ALL_QUERIES_KEY);
    wasVerifiedRef.current = isVerified;
  }, [isVerified]);
};
