import { useTranslation } from 'react-i18next';

import AppLockSwitch from '../../components/app-lock/app-lock-switch';
import NotificationSettings from '../../components/notifications/notification-settings';
import LocaleSettings from '../../components/settings/locale-settings';
import SignOutRow from '../../components/settings/sign-out-row';
import SupportContact from '../../components/system/support-contact';
import Card from '../../components/ui/card';
import Header from '../../components/ui/header';
import ListRow from '../../components/ui/list-row';
import Screen from '../../components/ui/screen';
import SectionHeading from '../../components/ui/section-heading';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen scrollable header={<Header title={t('settings.title')} onBack={navigation.goBack} />}>
      <SectionHeading title={t('settings.sections.locale')} />
      <LocaleSettings />
      <SectionHeading title={t('settings.sections.notifications')} />
      <NotificationSettings />
      <SectionHeading title={t('settings.sections.privacy')} />
      <Card list>
        <AppLockSwitch />
        <ListRow
          icon="ban"
          tone="orange"
          title={t('settings.blocked.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon="document-lock"
          tone="blue"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <SectionHeading title={t('settings.sections.account')} />
      <Card list>
        <SignOutRow />
        <ListRow
          destructive
          icon="trash"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <SupportContact />
    </Screen>
  );
};

export default SettingsScreen;
