import { QUERY_KEYS } from '../../constants/query-keys';
import { useRefreshOnVerified } from '../../hooks/use-refresh-on-verified';
import { queryClient } from '../../services/query-client';
import { advanceTime } from '../support/clock';
import { createMe } from '../support/factories';
import { renderScreen } from '../support/render-screen';

const LIST_QUERY_KEY = ['posts'];

const Effects = () => useRefreshOnVerified();

it.each([
  ['pending', 'verified', true],
  ['pending', 'rejected', false],
  ['verified', 'verified', false],
])('from %s to %s, invalidates cached lists: %s', async (previousState, nextState, expected) => {
  await renderScreen(Effects, { me: createMe({ verification: previousState }) });
  queryClient.setQueryData(LIST_QUERY_KEY, []);

  queryClient.setQueryData(QUERY_KEYS.me, createMe({ verification: nextState }));
  await advanceTime(100);

  expect(queryClient.getQueryState(LIST_QUERY_KEY).isInvalidated).toBe(expected);
});
