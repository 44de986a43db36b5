import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChoiceTile from '../../forms/choice-tile';
import FieldPair from '../../forms/field-pair';

const LiveInField = ({ control }) => {
  const { t } = useTranslation();
  const {
    field: { value: liveIn, onChange },
  } = useController({ control, name: 'liveIn' });

  return (
    <FieldPair role="radiogroup">
      <ChoiceTile
        role="radio"
        icon="walk"
        tone="teal"
        label={t('profile.liveIn.no')}
        hint={t('profile.liveIn.noHint')}
        selected={!liveIn}
        onPress={() => onChange(false)}
      />
      <ChoiceTile
        role="radio"
        icon="bed"
        tone="violet"
        label={t('profile.liveIn.yes')}
        hint={t('profile.liveIn.yesHint')}
        selected={liveIn}
        onPress={() => onChange(true)}
      />
    </FieldPair>
  );
};

export default LiveInField;
