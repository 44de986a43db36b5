import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/use-is-online';
import Button from '../ui/button';
import Text from '../ui/text';

/** A footer's button that sends a request. Offline it is disabled, below the reason. */
const SubmitButton = ({ disabled, ...buttonProps }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && (
        <Text variant="secondary" align="center">
          {t('ui.needsInternet')}
        </Text>
      )}
      <Button disabled={disabled || !isOnline} {...buttonProps} />
    </>
  );
};

export default SubmitButton;
