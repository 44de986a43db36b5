import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BlockSheet from '../../safety/block-sheet';
import IconButton from '../../ui/icon-button';

const ProfileActions = ({ user, connectStatus }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isBlockSheetOpen, setIsBlockSheetOpen] = useState(false);

  const openReport = () =>
    navigation.navigate('Report', {
      subjectId: user.id,
      subjectName: user.displayName,
      connectionId: connectStatus.connection?.id,
    });

  return (
    <>
      <IconButton
        icon="flag-outline"
        label={t('profile.detail.report')}
        color="onCover"
        onPress={openReport}
      />
      <IconButton
        icon="ban-outline"
        label={t('profile.detail.block')}
        color="onCover"
        onPress={() => setIsBlockSheetOpen(true)}
      />
      <BlockSheet
        user={user}
        visible={isBlockSheetOpen}
        onClose={() => setIsBlockSheetOpen(false)}
        onBlocked={() => navigation.popToTop()}
      />
    </>
  );
};

export default ProfileActions;
