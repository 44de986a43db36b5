import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../ui/empty-state';

const NoPosts = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <EmptyState
      illustration="noPosts"
      title={t('posts.empty.title')}
      message={t('posts.empty.message')}
      action={{ label: t('posts.create'), icon: 'add', onPress: () => navigate('PostEditor') }}
    />
  );
};

export default NoPosts;
