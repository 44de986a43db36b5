import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/use-is-online';
import { useSetAvailability } from '../../hooks/use-profile';
import ErrorNotice from '../system/error-notice';
import Card from '../ui/card';
import SwitchRow from '../ui/switch-row';

const AvailabilitySwitch = ({ me }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setAvailability = useSetAvailability();
  const isAvailable = setAvailability.isPending
    ? setAvailability.variables
    : me.profile.isAvailable;

  const getSubtitle = () => {
    if (!isOnline) return t('ui.needsInternet');
    if (!isAvailable) return t('profile.editor.availableOff');
    const isListed = me.verification === 'verified' && !me.isUnderReview;
    return isListed ? t('profile.editor.availableOn') : t('settings.me.notListedYet');
  };

  return (
    <>
      <Card list>
        <SwitchRow
          icon="briefcase"
          tone="teal"
          title={t('profile.editor.available')}
          subtitle={getSubtitle()}
          value={isAvailable}
          disabled={!isOnline}
          onValueChange={setAvailability.mutate}
        />
      </Card>
      <ErrorNotice error={setAvailability.error} />
    </>
  );
};

export default AvailabilitySwitch;
