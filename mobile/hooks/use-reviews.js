import { useMutation, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import { QUERY_KEYS } from '../constants/query-keys';
import { refreshQueries } from '../services/query-cache';
import {
  createReview,
  fetchReviewStatus,
  fetchUserReviews,
  updateReview,
} from '../services/review-service';

// These queries contain a user's rating or reviews; `connections` includes the review status.
const RATING_QUERY_KEYS = [
  QUERY_KEYS.users,
  QUERY_KEYS.posts,
  QUERY_KEYS.matches,
  QUERY_KEYS.connections,
];

export const useUserReviews = (userId) =>
  usePagedQuery({
    queryKey: [...QUERY_KEYS.users, userId, 'reviews'],
    fetchPage: (cursor) => fetchUserReviews(userId, cursor),
  });

export const useReviewStatus = (connectionId) =>
  useQuery({
    queryKey: [...QUERY_KEYS.connectionReviews, connectionId],
    queryFn: () => fetchReviewStatus(connectionId),
  });

/** Takes `{ stars, comment }`. Updates the review `reviewId`, or creates one without that id. */
export const useSaveReview = ({ connectionId, reviewId }) =>
  useMutation({
    mutationFn: (values) =>
      reviewId ? updateReview(reviewId, values) : createReview({ connectionId, ...values }),
    // After `review_exists`, the refreshed status supplies the `reviewId` for the next attempt.
    onSettled: () => RATING_QUERY_KEYS.forEach(refreshQueries),
  });
