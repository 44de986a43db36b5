import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ErrorNotice from '../system/error-notice';
import Banner from '../ui/banner';

/** Explains `restriction`, a result of getConnectRestriction. */
const RestrictionNotice = ({ restriction, retryAt }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (restriction) {
    case 'unverified':
    case 'verificationPending':
      return (
        <Banner
          tone="warning"
          icon="shield-half"
          message={t(`connections.connect.${restriction}`)}
          onPress={() => navigation.navigate('Verification')}
        />
      );
    case 'underReview':
      return <Banner tone="warning" message={t('errors.listings_under_review')} />;
    case 'dailyLimit':
      return <ErrorNotice error={{ code: 'connection_request_limit', retryAt }} />;
    case 'offline':
      return (
        <Banner tone="neutral" icon="cloud-offline" message={t('connections.connect.offline')} />
      );
    default:
      return null;
  }
};

export default RestrictionNotice;
