import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMe } from '../../hooks/use-me';
import { useSetAvailability } from '../../hooks/use-profile';
import { showToast } from '../../stores/toast-store';
import ErrorNotice from '../system/error-notice';
import Button from '../ui/button';
import Card from '../ui/card';
import IconLabel from '../ui/icon-label';
import Text from '../ui/text';

const HideProfileButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: me } = useMe();
  const setAvailability = useSetAvailability();
  const hiddenMessage = t('settings.unlist.hidden');

  const hideProfile = () =>
    setAvailability.mutate(false, {
      onSuccess: () => {
        showToast(hiddenMessage);
        navigation.popTo('Tabs', { screen: 'Me' });
      },
    });

  if (!me.profile.isAvailable) {
    return <IconLabel icon="checkmark-circle" color="primaryText" label={hiddenMessage} />;
  }
  return (
    <>
      <ErrorNotice error={setAvailability.error} />
      <Button
        compact
        icon="eye-off"
        label={t('settings.unlist.hideProfile')}
        loading={setAvailability.isPending}
        onPress={hideProfile}
      />
    </>
  );
};

/** The alternative to deletion: a helper hides the profile, and a family pauses its posts. */
const UnlistOffer = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe().data;

  return (
    <Card tone="primary">
      <View>
        <Text role="heading" variant="heading">
          {t('settings.unlist.title')}
        </Text>
        <Text variant="secondary">{t(`settings.unlist.messages.${role}`)}</Text>
      </View>
      {role === 'helper' ? (
        <HideProfileButton />
      ) : (
        <Button
          compact
          icon="documents"
          label={t('settings.unlist.openPosts')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home', params: { view: 'posts' } })}
        />
      )}
    </Card>
  );
};

export default UnlistOffer;
