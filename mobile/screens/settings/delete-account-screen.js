import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import UnlistOffer from '../../components/settings/unlist-offer';
import Button from '../../components/ui/button';
import Card from '../../components/ui/card';
import ConfirmSheet from '../../components/ui/confirm-sheet';
import FactRow from '../../components/ui/fact-row';
import Header from '../../components/ui/header';
import PageIntro from '../../components/ui/page-intro';
import Screen from '../../components/ui/screen';
import { useDeleteAccount } from '../../hooks/use-delete-account';

const CONSEQUENCE_GROUPS = [
  {
    id: 'removed',
    tone: 'danger',
    icons: { profile: 'person', identity: 'id-card', connections: 'people' },
  },
  {
    id: 'kept',
    tone: 'neutral',
    icons: { messages: 'chatbubble', reviews: 'star', idNumber: 'key' },
  },
];

const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = () => {
    deleteAccount.reset();
    setIsSheetOpen(true);
  };

  return (
    <Screen
      scrollable
      header={<Header title={t('settings.deletion.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          variant="dangerOutline"
          icon="trash"
          label={t('settings.deletion.submit')}
          onPress={openSheet}
        />
      }
    >
      <PageIntro
        illustration="deleteAccount"
        title={t('settings.deletion.heading')}
        message={t('settings.deletion.message')}
      />
      <UnlistOffer />
      {CONSEQUENCE_GROUPS.map(({ id, tone, icons }) => (
        <Card key={id} list title={t(`settings.deletion.groups.${id}.title`)}>
          {Object.entries(icons).map(([name, icon]) => (
            <FactRow
              key={name}
              icon={icon}
              tone={tone}
              text={t(`settings.deletion.groups.${id}.${name}`)}
            />
          ))}
        </Card>
      ))}
      <ConfirmSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon="trash"
        destructive
        title={t('settings.deletion.confirmTitle')}
        message={t('settings.deletion.confirmMessage')}
        confirmLabel={t('settings.deletion.confirm')}
        cancelLabel={t('settings.deletion.cancel')}
        onConfirm={deleteAccount.mutate}
        pending={deleteAccount.isPending}
        error={deleteAccount.error}
        requiresNetwork
      />
    </Screen>
  );
};

export default DeleteAccountScreen;
