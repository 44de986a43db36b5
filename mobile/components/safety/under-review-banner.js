import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/use-me';
import Banner from '../ui/banner';

const UnderReviewBanner = () => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  if (!me.isUnderReview) return null;

  return (
    <Banner
      tone="warning"
      icon="eye-off"
      title={t(`safety.underReview.${me.role}`)}
      message={t('safety.underReview.message')}
    />
  );
};

export default UnderReviewBanner;
