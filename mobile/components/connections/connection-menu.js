import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FinalActionSheet from './final-action-sheet';
import { getProfileParams, wasAccepted } from '../../utils/connection';
import { formatUserName } from '../../utils/user-name';
import BlockSheet from '../safety/block-sheet';
import IconButton from '../ui/icon-button';
import MenuSheet from '../ui/menu-sheet';

/** The menu button of a request or a chat. Report and Block are available in every state. */
const ConnectionMenu = ({ connection, color, style }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const { id: connectionId, otherUser } = connection;
  const name = formatUserName(otherUser, t);
  const closeSheet = () => setOpenSheet(null);

  const items = [
    connection.isProfileVisible && {
      label: t('connections.menu.profile'),
      icon: 'person',
      onPress: () => navigate('ProfileDetail', getProfileParams(connection)),
    },
    wasAccepted(connection) && {
      label: t('connections.menu.review'),
      icon: 'star',
      onPress: () => navigate('Review', { connectionId }),
    },
    connection.state === 'active' && {
      label: t('connections.menu.end'),
      icon: 'exit',
      onPress: () => setOpenSheet('end'),
    },
    {
      label: t('connections.menu.report'),
      icon: 'flag',
      destructive: true,
      onPress: () =>
        navigate('Report', { subjectId: otherUser.id, subjectName: name, connectionId }),
    },
    {
      label: t('connections.menu.block'),
      icon: 'ban',
      destructive: true,
      onPress: () => setOpenSheet('block'),
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('connections.menu.open', { name })}
        color={color}
        onPress={() => setOpenSheet('menu')}
        style={style}
      />
      <MenuSheet visible={openSheet === 'menu'} onClose={closeSheet} title={name} items={items} />
      <FinalActionSheet
        connectionId={connectionId}
        action="end"
        name={name}
        visible={openSheet === 'end'}
        onClose={closeSheet}
      />
      <BlockSheet user={otherUser} visible={openSheet === 'block'} onClose={closeSheet} />
    </>
  );
};

export default ConnectionMenu;
