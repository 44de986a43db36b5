import { useTranslation } from 'react-i18next';

import Composer from './composer';
import { getClosedChatReason } from '../../utils/connection';
import { formatUserName } from '../../utils/user-name';
import PendingRequest from '../connections/pending-request';
import ReviewButton from '../connections/review-button';
import Banner from '../ui/banner';
import FontScaleLimit from '../ui/font-scale-limit';

const ChatFooter = ({ connection }) => {
  const { t } = useTranslation();
  const name = formatUserName(connection.otherUser, t);

  if (connection.isChatOpen) return <Composer connectionId={connection.id} name={name} />;
  if (connection.state === 'requested') {
    return <PendingRequest connection={connection} name={name} />;
  }

  return (
    <FontScaleLimit>
      <Banner
        tone="neutral"
        icon="lock-closed"
        message={t(`chat.closed.${getClosedChatReason(connection)}`)}
      />
      <ReviewButton connection={connection} />
    </FontScaleLimit>
  );
};

export default ChatFooter;
