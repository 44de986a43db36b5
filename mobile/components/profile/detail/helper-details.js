import { useTranslation } from 'react-i18next';

import Card from '../../ui/card';
import Pill from '../../ui/pill';
import Text from '../../ui/text';
import AvailabilitySummary from '../availability-summary';
import ServicePills from '../service-pills';

const HelperDetails = ({ profile: { services, availability, liveIn, bio } }) => {
  const { t } = useTranslation();

  return (
    <>
      <Card title={t('profile.detail.services')}>
        <ServicePills services={services} />
      </Card>
      <Card
        title={t('profile.detail.availability')}
        accessory={
          <Pill
            icon={liveIn ? 'bed' : 'walk'}
            label={liveIn ? t('profile.liveIn.yes') : t('profile.liveIn.no')}
          />
        }
      >
        <AvailabilitySummary intervals={availability} />
      </Card>
      {bio !== '' && (
        <Card title={t('profile.detail.bio')}>
          <Text color="textSecondary">{bio}</Text>
        </Card>
      )}
    </>
  );
};

export default HelperDetails;
