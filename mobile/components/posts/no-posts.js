import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsShortWindow } from '../../hooks/use-is-short-window';
import EmptyState from '../ui/empty-state';

const NoPosts = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  // In a short window, the message would push the button below the tab bar.
  const isShortWindow = useIsShortWindow();

  return (
    <EmptyState
      illustration="noPosts"
      title={t('posts.empty.title')}
      message={!isShortWindow && t('posts.empty.message')}
      action={{ label: t('posts.create'), icon: 'add', onPress: () => navigate('PostEditor') }}
    />
  );
};

export default NoPosts;
