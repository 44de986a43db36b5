import { useMutation, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import { QUERY_KEYS } from '../constants/query-keys';
import {
  changePostState,
  createPost,
  deletePost,
  fetchOwnPosts,
  fetchPost,
  updatePost,
} from '../services/post-service';
import { refreshQueries, replaceQueryData } from '../services/query-cache';

const getPostQueryKey = (postId) => [...QUERY_KEYS.postDetails, postId];

export const useOwnPosts = () =>
  usePagedQuery({ queryKey: QUERY_KEYS.ownPosts, fetchPage: fetchOwnPosts });

export const usePost = (postId) =>
  useQuery({
    queryKey: getPostQueryKey(postId),
    queryFn: () => fetchPost(postId),
    enabled: Boolean(postId),
  });

/** Resolves once the list of own posts shows the change. Scores refresh in the background. */
const refreshPostQueries = () => {
  [QUERY_KEYS.postDetails, QUERY_KEYS.matches, QUERY_KEYS.users].forEach(refreshQueries);
  return refreshQueries(QUERY_KEYS.ownPosts);
};

/** Creates a post when `postId` is undefined. */
export const useSavePost = (postId) =>
  useMutation({
    mutationFn: (post) => (postId ? updatePost(postId, post) : createPost(post)),
    onSuccess: (post) => {
      replaceQueryData(getPostQueryKey(post.id), post);
      return refreshPostQueries();
    },
  });

/** The mutation takes 'pause', 'reopen', 'close' or 'delete'. */
export const usePostAction = (postId) =>
  useMutation({
    mutationFn: (action) =>
      action === 'delete' ? deletePost(postId) : changePostState(postId, action),
    onSuccess: () => {
      // Not awaited: the refresh unmounts the menu of a deleted post, and its callbacks with it.
      refreshPostQueries();
    },
  });
