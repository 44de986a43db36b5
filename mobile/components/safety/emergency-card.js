import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PoliceButton from './police-button';
import Button from '../ui/button';
import ButtonRow from '../ui/button-row';
import Card from '../ui/card';
import Text from '../ui/text';

const EmergencyCard = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <Card tone="danger">
      <View>
        <Text role="heading" variant="heading">
          {t('safety.emergency.title')}
        </Text>
        <Text variant="secondary">{t('safety.emergency.message')}</Text>
      </View>
      <ButtonRow>
        <PoliceButton compact variant="danger" />
        <Button
          compact
          variant="dangerOutline"
          label={t('safety.emergency.more')}
          onPress={() => navigate('HelpLines')}
        />
      </ButtonRow>
    </Card>
  );
};

export default EmergencyCard;
