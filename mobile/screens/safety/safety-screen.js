import { useTranslation } from 'react-i18next';

import EmergencyCard from '../../components/safety/emergency-card';
import OwnReports from '../../components/safety/own-reports';
import TipList from '../../components/safety/tip-list';
import Header from '../../components/ui/header';
import QueryRefreshControl from '../../components/ui/query-refresh-control';
import Screen from '../../components/ui/screen';
import TabHeader from '../../components/ui/tab-header';
import { useReports } from '../../hooks/use-reports';

/** Serves the tab `Safety` and the stack route `SafetyTips`, which needs no session. */
const SafetyScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const reportsQuery = useReports();
  const title = t('safety.title');
  const isTab = route.name === 'Safety';

  return (
    <Screen
      scrollable
      header={
        isTab ? <TabHeader title={title} /> : <Header title={title} onBack={navigation.goBack} />
      }
      refreshControl={
        reportsQuery.isEnabled ? <QueryRefreshControl query={reportsQuery} /> : undefined
      }
    >
      <EmergencyCard />
      <TipList />
      {reportsQuery.isEnabled && <OwnReports query={reportsQuery} />}
    </Screen>
  );
};

export default SafetyScreen;
