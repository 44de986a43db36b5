import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/ui/card';
import Header from '../../components/ui/header';
import ListRow from '../../components/ui/list-row';
import PageIntro from '../../components/ui/page-intro';
import Screen from '../../components/ui/screen';
import Text from '../../components/ui/text';

// The text of each topic summarises docs/privacy.md.
const TOPICS = [
  { id: 'phone', icon: 'call', tone: 'primary' },
  { id: 'idNumber', icon: 'id-card', tone: 'violet' },
  { id: 'idPhotos', icon: 'camera', tone: 'orange' },
  { id: 'profile', icon: 'person', tone: 'blue' },
  { id: 'area', icon: 'location', tone: 'pink' },
  { id: 'messages', icon: 'chatbubble', tone: 'teal' },
  { id: 'reports', icon: 'flag', tone: 'danger' },
  { id: 'notifications', icon: 'notifications', tone: 'warning' },
  { id: 'account', icon: 'settings', tone: 'neutral' },
  { id: 'device', icon: 'phone-portrait', tone: 'blue' },
];

const PrivacyScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen
      scrollable
      header={<Header title={t('settings.privacy.title')} onBack={navigation.goBack} />}
    >
      <PageIntro
        illustration="privacy"
        title={t('settings.privacy.heading')}
        message={t('settings.privacy.message')}
      />
      <Card list>
        {TOPICS.map(({ id, icon, tone }) => (
          <ListRow
            key={id}
            icon={icon}
            tone={tone}
            title={t(`settings.privacy.topics.${id}.title`)}
            subtitle={t(`settings.privacy.topics.${id}.text`)}
            style={styles.topic}
          />
        ))}
      </Card>
      <Card title={t('settings.privacy.credits.title')}>
        <View>
          <Text variant="secondary">{t('settings.privacy.credits.subCities')}</Text>
          <Text variant="secondary">{t('settings.privacy.credits.towns')}</Text>
        </View>
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  topic: { alignItems: 'flex-start' },
});

export default PrivacyScreen;
