import {
  applyConnectionUpdate,
  applyPhoneReveal,
  refreshConnections,
  refreshDependentQueries,
  refreshUnreadCounts,
} from './connection-cache';
import { applyNewMessage, applyReadReceipt } from './message-cache';
import { refreshQueries } from './query-cache';
import { endSession } from './session-service';
import { QUERY_KEYS } from '../constants/query-keys';

const refreshOwnUser = () => {
  refreshQueries(QUERY_KEYS.me);
  refreshQueries(QUERY_KEYS.verificationStatus);
};

/** The server does not repeat the frames that were due while no socket was open. */
const refreshLiveQueries = () => {
  refreshConnections();
  refreshQueries(QUERY_KEYS.messages);
  refreshDependentQueries();
  refreshOwnUser();
};

/** Applies a frame that the server sent to `userId` to the query cache and the session. */
export const applyServerFrame = (frame, userId) => {
  switch (frame.type) {
    case 'ready':
      refreshLiveQueries();
      break;
    case 'message.new':
      applyNewMessage(frame.message);
      refreshUnreadCounts();
      break;
    case 'message.read':
      applyReadReceipt({ ...frame, senderId: userId });
      break;
    case 'connection.updated':
      applyConnectionUpdate(frame.connection);
      break;
    case 'phone.revealed':
      applyPhoneReveal(frame);
      break;
    case 'user.updated':
      refreshOwnUser();
      break;
    case 'error':
      if (frame.error === 'account_suspended') endSession('suspended');
      if (frame.error === 'invalid_token') endSession('expired');
      break;
  }
};
