import { useInfiniteQuery } from '@tanstack/react-query';

import { useRefetchOnFocus } from './use-refetch-on-focus';

const selectItems = ({ pages }) => pages.flatMap((page) => page.items);

/** Queries an `{items, nextCursor}` route. `data` is the array of the items of all loaded pages. */
export const usePagedQuery = ({ fetchPage, ...options }) => {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...options,
  });
  useRefetchOnFocus(query);
  return query;
};
