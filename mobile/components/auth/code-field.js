import { useTranslation } from 'react-i18next';

import { isRefusal } from '../../services/api-error';
import { getErrorMessage } from '../../utils/error-message';
import SubmitError from '../forms/submit-error';
import CodeInput from '../ui/code-input';

/** `error` is that of the request that checked the code. Only a refusal marks the code as wrong. */
const CodeField = ({ error, ...inputProps }) => {
  const { t } = useTranslation();
  const isCodeRefused = Boolean(error) && isRefusal(error);

  return (
    <>
      <CodeInput
        label={t('auth.code.label')}
        error={isCodeRefused && getErrorMessage(error, t)}
        {...inputProps}
      />
      {!isCodeRefused && <SubmitError error={error} />}
    </>
  );
};

export default CodeField;
