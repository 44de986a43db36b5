import { useTranslation } from 'react-i18next';

import Header from '../../ui/header';
import StepIndicator from '../../ui/step-indicator';

const STEP_COUNT = 3;

const StepHeader = ({ step, title, onBack }) => {
  const { t } = useTranslation();

  return (
    <>
      <Header
        title={title}
        right={t('ui.stepCount', { step, stepCount: STEP_COUNT })}
        onBack={onBack}
      />
      <StepIndicator step={step} stepCount={STEP_COUNT} />
    </>
  );
};

export default StepHeader;
