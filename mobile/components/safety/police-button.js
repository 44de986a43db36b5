import { useTranslation } from 'react-i18next';

import { HELP_LINES } from '../../constants/safety';
import { useDialNumber } from '../../hooks/use-dial-number';
import Button from '../ui/button';

const PoliceButton = ({ onError, ...buttonProps }) => {
  const { t } = useTranslation();
  const { number } = HELP_LINES.police;
  const dialNumber = useDialNumber(number, onError);

  return (
    <Button
      icon="call"
      label={t('safety.emergency.police', { number })}
      onPress={dialNumber}
      {...buttonProps}
    />
  );
};

export default PoliceButton;
