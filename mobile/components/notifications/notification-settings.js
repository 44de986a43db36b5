import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/use-is-online';
import { useMe, useUpdateMe } from '../../hooks/use-me';
import { usePushPermission } from '../../hooks/use-push-permission';
import { usePlatform } from '../../platform/platform-context';
import ErrorNotice from '../system/error-notice';
import Banner from '../ui/banner';
import Card from '../ui/card';
import SwitchRow from '../ui/switch-row';
import Text from '../ui/text';

const TOGGLES = [
  { name: 'requests', icon: 'person-add', tone: 'pink' },
  { name: 'messages', icon: 'chatbubble', tone: 'teal' },
  { name: 'verification', icon: 'shield-checkmark', tone: 'primary' },
];

const PermissionBanner = () => {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const { state, requestPermission } = usePushPermission();
  if (!state || state === 'granted') return null;

  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('notifications.permission.title')}
      message={t(`notifications.permission.${state}`)}
      onPress={state === 'denied' ? system.openSettings : requestPermission}
    />
  );
};

const NotificationSettings = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: me } = useMe();
  const updateMe = useUpdateMe();
  const { notificationSettings } = updateMe.isPending ? updateMe.variables : me;

  const saveToggle = (name, isEnabled) =>
    updateMe.mutate({ notificationSettings: { ...notificationSettings, [name]: isEnabled } });

  return (
    <>
      <PermissionBanner />
      <Card list>
        {TOGGLES.map(({ name, icon, tone }) => (
          <SwitchRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`notifications.toggles.${name}`)}
            value={notificationSettings[name]}
            disabled={!isOnline}
            onValueChange={(isEnabled) => saveToggle(name, isEnabled)}
          />
        ))}
      </Card>
      {isOnline ? (
        <ErrorNotice error={updateMe.error} />
      ) : (
        <Text variant="secondary">{t('ui.needsInternet')}</Text>
      )}
    </>
  );
};

export default NotificationSettings;
