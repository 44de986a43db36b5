import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isReviewAllowed } from '../../utils/connection';
import Button from '../ui/button';

const ReviewButton = ({ connection }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!isReviewAllowed(connection)) return null;

  return (
    <Button
      label={t('connections.menu.review')}
      icon="star"
      variant="tint"
      compact
      onPress={() => navigate('Review', { connectionId: connection.id })}
    />
  );
};

export default ReviewButton;
