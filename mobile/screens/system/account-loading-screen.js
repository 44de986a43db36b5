import { useTranslation } from 'react-i18next';

import Button from '../../components/ui/button';
import Header from '../../components/ui/header';
import QueryState from '../../components/ui/query-state';
import Screen from '../../components/ui/screen';
import { useMe } from '../../hooks/use-me';

/** Shows until `GET /me` answers, when a session was restored without a cached user. */
const AccountLoadingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const meQuery = useMe();

  return (
    <Screen
      scrollable
      header={<Header />}
      footer={
        <Button
          variant="tint"
          icon="shield"
          label={t('auth.safetyTips')}
          onPress={() => navigation.navigate('SafetyTips')}
        />
      }
    >
      <QueryState query={meQuery}>{() => null}</QueryState>
    </Screen>
  );
};

export default AccountLoadingScreen;
