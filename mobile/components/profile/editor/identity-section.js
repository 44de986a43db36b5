import { useTranslation } from 'react-i18next';

import PhotoField from './photo-field';
import { buildPublicTextRules } from '../../../utils/text-rules';
import FormSection from '../../forms/form-section';
import FormInput from '../../ui/form-input';

const MAX_NAME_LENGTH = 40;

const IdentitySection = ({ control, savedPhotoUrl }) => {
  const { t } = useTranslation();

  return (
    <FormSection fieldNames={['displayName']}>
      <PhotoField control={control} savedPhotoUrl={savedPhotoUrl} />
      <FormInput
        control={control}
        name="displayName"
        label={t('profile.editor.name')}
        hint={t('profile.editor.nameHint')}
        rules={buildPublicTextRules(t, {
          maxLength: MAX_NAME_LENGTH,
          requiredMessage: t('profile.editor.nameRequired'),
        })}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormSection>
  );
};

export default IdentitySection;
