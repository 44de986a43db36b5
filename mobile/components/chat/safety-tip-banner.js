import { useTranslation } from 'react-i18next';

import { useIsKeyboardOpen } from '../../hooks/use-is-keyboard-open';
import { useMe } from '../../hooks/use-me';
import { dismissTip, useChatStore } from '../../stores/chat-store';
import Banner from '../ui/banner';

const SafetyTipBanner = ({ connectionId }) => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isDismissed = useChatStore((state) => state.dismissedTips[connectionId]);
  if (isDismissed || isKeyboardOpen) return null;

  return (
    <Banner
      tone="warning"
      icon="bulb"
      message={t(`chat.safetyTip.${me.role}`)}
      onDismiss={() => dismissTip(connectionId)}
    />
  );
};

export default SafetyTipBanner;
