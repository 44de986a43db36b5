import { useTranslation } from 'react-i18next';

import FormSection from './form-section';
import { buildPublicTextRules } from '../../utils/text-rules';
import FormInput from '../ui/form-input';

/** A section with one multiline field for text that other users can read. */
const OptionalTextSection = ({ control, name, title, placeholder, maxLength }) => {
  const { t } = useTranslation();

  return (
    <FormSection title={title} accessory={t('profile.editor.optional')} fieldNames={[name]}>
      <FormInput
        control={control}
        name={name}
        aria-label={title}
        placeholder={placeholder}
        rules={buildPublicTextRules(t, { maxLength })}
        characterLimit={maxLength}
        multiline
      />
    </FormSection>
  );
};

export default OptionalTextSection;
