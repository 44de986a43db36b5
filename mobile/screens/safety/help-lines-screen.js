import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import HelpLineRow from '../../components/safety/help-line-row';
import Banner from '../../components/ui/banner';
import Card from '../../components/ui/card';
import Header from '../../components/ui/header';
import Screen from '../../components/ui/screen';
import SectionHeading from '../../components/ui/section-heading';
import { HELP_LINE_IDS_BY_GROUP } from '../../constants/safety';

const HelpLinesScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen
      scrollable
      header={<Header title={t('safety.helpLines.title')} onBack={navigation.goBack} />}
    >
      <Banner tone="warning" icon="bulb" message={t('safety.helpLines.hint')} />
      {Object.entries(HELP_LINE_IDS_BY_GROUP).map(([group, helpLineIds]) => (
        <Fragment key={group}>
          <SectionHeading title={t(`safety.helpLines.groups.${group}`)} />
          <Card list>
            {helpLineIds.map((helpLineId) => (
              <HelpLineRow key={helpLineId} helpLineId={helpLineId} />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
};

export default HelpLinesScreen;
