import { useTranslation } from 'react-i18next';

import { SERVICE_TONES } from '../../../constants/services';
import Card from '../../ui/card';
import Pill from '../../ui/pill';
import Text from '../../ui/text';
import WrappingRow from '../../ui/wrapping-row';
import AvailabilitySummary from '../availability-summary';

const HelperDetails = ({ profile: { services, availability, liveIn, bio } }) => {
  const { t } = useTranslation();

  return (
    <>
      <Card title={t('profile.detail.services')}>
        <WrappingRow>
          {services.map((service) => (
            <Pill
              key={service}
              service={service}
              tone={SERVICE_TONES[service]}
              label={t(`services.${service}`)}
            />
          ))}
        </WrappingRow>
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
