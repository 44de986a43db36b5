import {
  applyConnectionUpdate,
  applyPhoneReveal,
  refreshConnections,
  refreshDependentQueries,
  refreshUnreadCounts,
} from './connection-cache';
import { applyNewMessage, applyReadReceipt, MESSAGES_QUERY_KEY } from './message-cache';
import { refreshQueries } from './refresh-queries';
import { endSession, ME_QUERY_KEY } from './session-service';

const refreshOwnUser = () => {
  refreshQueries(ME_QUERY_KEY);
  refreshQueries(['verification']);
};

/** The server does not repeat the frames that were due while no socket was open. */
const refreshLiveQueries = () => {
  refreshConnections();
  refreshQueries(MESSAGES_QUERY_KEY);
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
