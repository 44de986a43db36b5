import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/use-me';
import { useVerificationStatus } from '../../hooks/use-verification';
import Banner from '../ui/banner';

const APPEARANCES = {
  none: { tone: 'warning', icon: 'id-card' },
  issuerCode: { tone: 'warning', icon: 'chatbox-ellipses' },
  pending: { tone: 'warning', icon: 'hourglass' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
};

const StatusBanner = ({ userState }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: status } = useVerificationStatus();
  const state = status?.requiresIssuerCode ? 'issuerCode' : userState;

  return (
    <Banner
      {...APPEARANCES[state]}
      title={t(`verification.banner.${state}.title`)}
      message={t(`verification.banner.${state}.message`)}
      onPress={() => navigation.navigate('Verification')}
    />
  );
};

const VerificationBanner = () => {
  const { verification } = useMe().data;
  if (verification === 'verified') return null;

  return <StatusBanner userState={verification} />;
};

export default VerificationBanner;
