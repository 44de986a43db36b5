import { useTranslation } from 'react-i18next';

import RequestActions from './request-actions';
import Banner from '../ui/banner';

/** The status and the actions of an unanswered request, for the footer of a screen. */
const PendingRequest = ({ connection, name, onAccepted }) => {
  const { t } = useTranslation();

  return (
    <>
      {connection.isRequester ? (
        <Banner icon="paper-plane" message={t('connections.request.sent')} />
      ) : (
        <Banner icon="person-add" message={t('connections.request.incoming', { name })} />
      )}
      <RequestActions connection={connection} name={name} onAccepted={onAccepted} />
    </>
  );
};

export default PendingRequest;
