import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { usePushPermission } from '../../hooks/use-push-permission';
import { usePreferencesStore } from '../../stores/preferences-store';
import Illustration from '../illustrations/illustration';
import Button from '../ui/button';
import ButtonRow from '../ui/button-row';
import Card from '../ui/card';
import Text from '../ui/text';

/** Explains notifications before the system's prompt, which iOS shows only once. */
const NotificationPrompt = ({ style }) => {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { state, requestPermission } = usePushPermission();
  const isDismissed = usePreferencesStore((store) => store.isNotificationPromptDismissed);
  const dismissPrompt = usePreferencesStore((store) => store.dismissNotificationPrompt);
  if (isDismissed || state !== 'requestable') return null;

  return (
    <Card style={style}>
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text role="heading" weight="semibold">
            {t('notifications.prompt.title')}
          </Text>
          <Text variant="secondary">{t('notifications.prompt.message')}</Text>
        </View>
        {!isNarrowWindow && <Illustration name="notifications" width={88} />}
      </View>
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={t('notifications.prompt.dismiss')}
          onPress={dismissPrompt}
        />
        <Button
          compact
          variant="tint"
          icon="notifications"
          label={t('notifications.prompt.allow')}
          onPress={requestPermission}
        />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  labels: { flex: 1, gap: 2 },
});

export default NotificationPrompt;
