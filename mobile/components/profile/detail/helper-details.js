import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SERVICE_TONES } from '../../../constants/services';
import { SPACING } from '../../../constants/theme';
import Card from '../../ui/card';
import Pill from '../../ui/pill';
import Text from '../../ui/text';
import AvailabilitySummary from '../availability-summary';

const HelperDetails = ({ profile: { services, availability, liveIn, bio } }) => {
  const { t } = useTranslation();

  return (
    <>
      <Card title={t('profile.detail.services')}>
        <View style={styles.services}>
          {services.map((service) => (
            <Pill
              key={service}
              service={service}
              tone={SERVICE_TONES[service]}
              label={t(`services.${service}`)}
            />
          ))}
        </View>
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

const styles = StyleSheet.create({
  services: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default HelperDetails;
