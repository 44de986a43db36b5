import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useMe } from './use-me';
import { QUERY_KEYS } from '../constants/query-keys';
import { usePlatform } from '../platform/platform-context';
import { refreshQueries, replaceQueryData } from '../services/query-cache';
import {
  confirmIssuerCode,
  fetchVerificationStatus,
  requestIssuerCode,
  submitVerification,
} from '../services/verification-service';
import { getPollIntervalMs, hasNewerSubmission } from '../utils/verification-status';

const USER_STATES_BY_RESULT = { pending: 'pending', pass: 'verified', fail: 'rejected' };

/** Also refetches `me` when it disagrees with the status, because onboarding has no socket. */
export const useVerificationStatus = ({ shouldPoll = false } = {}) => {
  const { data: me } = useMe();
  const query = useQuery({
    queryKey: QUERY_KEYS.verificationStatus,
    queryFn: fetchVerificationStatus,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      shouldPoll && state.data ? getPollIntervalMs(state.data) : false,
  });

  const userState = query.data && (USER_STATES_BY_RESULT[query.data.result] ?? 'none');
  useEffect(() => {
    if (userState && userState !== me.verification) refreshQueries(QUERY_KEYS.me);
  }, [userState, me.verification]);

  return query;
};

const useStatusMutation = (mutationFn) =>
  useMutation({
    mutationFn,
    onSuccess: (status) => replaceQueryData(QUERY_KEYS.verificationStatus, status),
    // The server may have acted on a request whose response was lost.
    onError: () => {
      refreshQueries(QUERY_KEYS.verificationStatus);
    },
  });

const createUploadParts = async (images, photos) => {
  const [idPhoto, selfie, ...livenessFrames] = await Promise.all(
    photos.map((photo, index) => images.createUploadPart(photo, `photo-${index}.jpg`)),
  );
  return { idPhoto, selfie, livenessFrames };
};

/**
 * `mutate` takes `identity` and `photos`: the card, then the selfie's stills. `initialStatus` is
 * the status at the start of the attempt. Unmounting aborts the upload.
 */
export const useSubmitVerification = (initialStatus) => {
  const { images } = usePlatform();
  const [progress, setProgress] = useState(0);
  const [abortController] = useState(() => new AbortController());
  useEffect(() => () => abortController.abort(), [abortController]);

  const mutation = useStatusMutation(async ({ identity, photos }) => {
    setProgress(0);
    // Repeating an upload that was accepted without a response would use a second attempt.
    const status = await fetchVerificationStatus();
    if (hasNewerSubmission(status, initialStatus)) return status;

    return submitVerification(
      { ...identity, ...(await createUploadParts(images, photos)) },
      { onProgress: setProgress, signal: abortController.signal },
    );
  });
  return { ...mutation, progress };
};

export const useRequestIssuerCode = () => useStatusMutation(requestIssuerCode);

export const useConfirmIssuerCode = () => useStatusMutation(confirmIssuerCode);
