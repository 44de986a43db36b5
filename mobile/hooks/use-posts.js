import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import {
  changePostState,
  createPost,
  deletePost,
  fetchOwnPosts,
  fetchPost,
  updatePost,
} from '../services/post-service';

const OWN_POSTS_QUERY_KEY = ['posts', 'own'];
const buildPostQueryKey = (postId) => ['posts', 'detail', postId];

export const useOwnPosts = () =>
  usePagedQuery({ queryKey: OWN_POSTS_QUERY_KEY, fetchPage: fetchOwnPosts });

export const usePost = (postId) =>
  useQuery({
    queryKey: buildPostQueryKey(postId),
    queryFn: () => fetchPost(postId),
    enabled: Boolean(postId),
  });

/** Resolves once the list of own posts shows the change. Scores refresh in the background. */
const refreshPostQueries = (queryClient) => {
  for (const queryKey of [['posts', 'detail'], ['matches'], ['users']]) {
    queryClient.invalidateQueries({ queryKey });
  }
  return queryClient.invalidateQueries({ queryKey: OWN_POSTS_QUERY_KEY });
};

/** Creates a post when `postId` is undefined. */
export const useSavePost = (postId) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (post) => (postId ? updatePost(postId, post) : createPost(post)),
    onSuccess: (post) => {
      queryClient.setQueryData(buildPostQueryKey(post.id), post);
      return refreshPostQueries(queryClient);
    },
  });
};

/** The mutation takes 'pause', 'reopen', 'close' or 'delete'. */
export const usePostAction = (postId) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (action) =>
      action === 'delete' ? deletePost(postId) : changePostState(postId, action),
    onSuccess: () => {
      // Not awaited: the refresh unmounts the menu of a deleted post, and its callbacks with it.
      refreshPostQueries(queryClient);
    },
  });
};
