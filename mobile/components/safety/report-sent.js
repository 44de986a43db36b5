import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BlockSheet from './block-sheet';
import { useBlocks } from '../../hooks/use-blocks';
import Button from '../ui/button';
import Card from '../ui/card';
import EmptyState from '../ui/empty-state';
import FactRow from '../ui/fact-row';
import Screen from '../ui/screen';

const NEXT_STEP_ICONS = { review: 'search', action: 'shield-checkmark', result: 'flag' };

const ReportSent = ({ subject }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isBlockSheetOpen, setIsBlockSheetOpen] = useState(false);
  const isBlocked = useBlocks().data?.some(({ blockedId }) => blockedId === subject.id);

  const footer = (
    <>
      {!isBlocked && (
        <Button
          variant="dangerOutline"
          icon="ban"
          label={t('safety.sent.blockToo', { name: subject.displayName })}
          onPress={() => setIsBlockSheetOpen(true)}
        />
      )}
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen scrollable background="surface" footer={footer}>
      <EmptyState
        large
        illustration="reportSent"
        title={t('safety.sent.title')}
        message={t('safety.sent.message')}
      >
        <Card list title={t('safety.sent.nextTitle')}>
          {Object.entries(NEXT_STEP_ICONS).map(([step, icon]) => (
            <FactRow key={step} icon={icon} text={t(`safety.sent.steps.${step}`)} />
          ))}
        </Card>
      </EmptyState>
      <BlockSheet
        user={subject}
        visible={isBlockSheetOpen}
        onClose={() => setIsBlockSheetOpen(false)}
        onBlocked={() => navigation.popTo('Tabs')}
      />
    </Screen>
  );
};

export default ReportSent;
