import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/use-is-online';
import Banner from '../ui/banner';

/** Says why nothing can be sent now. Renders nothing while the network and the issuer are up. */
const OutageNotice = ({ isIssuerAvailable }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && isIssuerAvailable) return null;

  return isOnline ? (
    <Banner tone="warning" icon="time" message={t('verification.outage.issuer')} />
  ) : (
    <Banner tone="warning" icon="cloud-offline" message={t('verification.outage.offline')} />
  );
};

export default OutageNotice;
