// Android cannot read a value above about 2 MB, and a UTF-16 code unit takes up to 3 UTF-8 bytes.
const MAX_STORED_LENGTH = 500_000;
const MAX_STORED_PAGE_COUNT = 2;

// Ending a connection must hide the number again, so it never reaches the device's storage.
const omitOtherPhone = (key, value) => (key === 'otherPhone' ? null : value);

const truncatePages = (query) => {
  if (!query.state.data?.pages) return query;

  const { pages, pageParams } = query.state.data;
  const data = {
    pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data } };
};

const selectNewestQueries = (queries) => {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const selectedQueries = [];
  let remainingLength = MAX_STORED_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      selectedQueries.push(query);
      remainingLength -= length;
    }
  }
  return selectedQueries;
};

/** Converts React Query's PersistedClient to JSON of a bounded size. */
export const serializeCache = ({ clientState, ...metadata }) => {
  const queries = selectNewestQueries(clientState.queries.map(truncatePages));
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } }, omitOtherPhone);
};
