import { useTranslation } from 'react-i18next';

import HelpLineRow from '../../components/safety/help-line-row';
import Button from '../../components/ui/button';
import Card from '../../components/ui/card';
import FactRow from '../../components/ui/fact-row';
import Header from '../../components/ui/header';
import PageIntro from '../../components/ui/page-intro';
import Screen from '../../components/ui/screen';
import StepIndicator from '../../components/ui/step-indicator';
import { SAFETY_TIPS, TIP_IDS_BY_ROLE } from '../../constants/safety-tips';

const SafetyTipScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { tipId, role } = route.params;
  const { illustration, tone, points, helpLineId } = SAFETY_TIPS[tipId];
  const tipIds = TIP_IDS_BY_ROLE[role];
  const tipIndex = tipIds.indexOf(tipId);
  const nextTipId = tipIds[tipIndex + 1];
  const progress = { step: tipIndex + 1, stepCount: tipIds.length };

  const header = (
    <>
      <Header
        title={t('safety.tipsHeading')}
        right={t('ui.stepCount', progress)}
        onBack={navigation.goBack}
      />
      <StepIndicator {...progress} />
    </>
  );
  const footer = nextTipId ? (
    <Button
      label={t('safety.nextTip')}
      onPress={() => navigation.setParams({ tipId: nextTipId })}
    />
  ) : (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );

  // The key resets the scroll offset for the next tip.
  return (
    <Screen key={tipId} scrollable background="surface" header={header} footer={footer}>
      <PageIntro
        large
        illustration={illustration}
        title={t(`safety.tips.${tipId}.title`)}
        message={t(`safety.tips.${tipId}.summary`)}
      >
        <Card list>
          {Object.entries(points).map(([point, icon]) => (
            <FactRow
              key={point}
              icon={icon}
              tone={tone}
              text={t(`safety.tips.${tipId}.${point}`)}
            />
          ))}
        </Card>
        {helpLineId && (
          <Card list>
            <HelpLineRow helpLineId={helpLineId} />
          </Card>
        )}
      </PageIntro>
    </Screen>
  );
};

export default SafetyTipScreen;
