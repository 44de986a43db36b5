import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConsentSheet from './consent-sheet';
import LeaveButton from './leave-button';
import StatusScreen from './status-screen';
import Button from '../../ui/button';
import Card from '../../ui/card';
import EmptyState from '../../ui/empty-state';
import ListRow from '../../ui/list-row';
import OutageNotice from '../outage-notice';

const STEP_ICONS = { identity: 'keypad', card: 'id-card', selfie: 'happy' };

const Introduction = ({ status, onStartAttempt }) => {
  const { t } = useTranslation();
  const [isConsentVisible, setIsConsentVisible] = useState(false);

  return (
    <StatusScreen
      footer={
        <>
          <Button
            label={t('verification.introduction.start')}
            onPress={() => setIsConsentVisible(true)}
          />
          <LeaveButton />
        </>
      }
    >
      <OutageNotice isIssuerAvailable={status.isIssuerAvailable} />
      <EmptyState
        large
        illustration="verificationIntro"
        title={t('verification.introduction.title')}
        message={t('verification.introduction.message')}
      >
        <Card list>
          {Object.entries(STEP_ICONS).map(([step, icon]) => (
            <ListRow
              key={step}
              icon={icon}
              tone="primary"
              title={t(`verification.introduction.steps.${step}.title`)}
              subtitle={t(`verification.introduction.steps.${step}.message`)}
            />
          ))}
        </Card>
      </EmptyState>
      <ConsentSheet
        visible={isConsentVisible}
        onAgree={onStartAttempt}
        onClose={() => setIsConsentVisible(false)}
      />
    </StatusScreen>
  );
};

export default Introduction;
