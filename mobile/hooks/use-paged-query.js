import { useInfiniteQuery } from '@tanstack/react-query';

const selectItems = ({ pages }) => pages.flatMap((page) => page.items);

/** Queries an `{items, nextCursor}` route. `data` is the array of the items of all loaded pages. */
export const usePagedQuery = ({ fetchPage, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...options,
  });
