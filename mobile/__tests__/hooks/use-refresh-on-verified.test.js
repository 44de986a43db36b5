import { useRefreshOnVerified } from '../../hooks/use-refresh-on-verified';
import { queryClient } from '../../services/query-client';
import { ME_QUERY_KEY } from '../../services/session-service';
import { createMe } from '../support/factories';
import { renderScreen } from '../support/render-screen';
import { advanceTime } from '../support/render-verification';

const LIST_QUERY_KEY = ['posts'];

jest.useFakeTimers();

const Effects = () => useRefreshOnVerified();

it.each([
  ['pending', 'verified', true],
  ['pending', 'rejected', false],
  ['verified', 'verified', false],
])('from %s to %s, invalidates cached lists: %s', async (previousState, nextState, expected) => {
  await renderScreen(Effects, { me: createMe({ verification: previousState }) });
  queryClient.setQueryData(LIST_QUERY_KEY, []);

  queryClient.setQueryData(ME_QUERY_KEY, createMe({ verification: nextState }));
  await advanceTime(100);

  expect(queryClient.getQueryState(LIST_QUERY_KEY).isInvalidated).toBe(expected);
});
