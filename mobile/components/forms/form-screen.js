import { useImperativeHandle, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionViewsContext } from './form-section';
import SubmitButton from './submit-button';
import SubmitError from './submit-error';
import { useScrollToError } from './use-scroll-to-error';
import { useUnsavedChanges } from '../../hooks/use-unsaved-changes';
import { usePlatform } from '../../platform/platform-context';
import { setFieldErrors } from '../../utils/error-message';
import { playErrorHaptic } from '../../utils/haptics';
import ConfirmSheet from '../ui/confirm-sheet';
import Screen from '../ui/screen';

/**
 * `onSubmit` receives the valid values and returns a promise, whose result `onSaved` receives.
 * `ref.current.allowLeaving()` turns off the confirmation of unsaved changes.
 */
const FormScreen = ({ form, header, submitLabel, onSubmit, onSaved, ref, children }) => {
  const { t } = useTranslation();
  const { keyboard } = usePlatform();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { sheetProps, allowLeaving } = useUnsavedChanges(isDirty);
  const { scrollRef, sectionViews, scrollToError } = useScrollToError();
  const [submitError, setSubmitError] = useState(null);
  useImperativeHandle(ref, () => ({ allowLeaving }));

  const showErrors = (errorsByField) => {
    playErrorHaptic();
    // While the keyboard closes, the scroll view overrides every other scroll position.
    keyboard.dismiss().then(() => scrollToError(errorsByField));
  };

  const saveValues = async (values) => {
    try {
      const result = await onSubmit(values);
      // The user can leave while the request is in flight; `onSaved` must not navigate then.
      if (!scrollRef.current) return;
      allowLeaving();
      onSaved(result);
    } catch (error) {
      setSubmitError(error);
      setFieldErrors(error, form.setError, t);
      showErrors(error.fields ?? {});
    }
  };

  const submitForm = () => {
    keyboard.dismiss();
    setSubmitError(null);
    return form.handleSubmit(saveValues, showErrors)();
  };

  const footer = (
    <>
      <SubmitError error={submitError} />
      <SubmitButton label={submitLabel} loading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <>
      <Screen scrollable scrollRef={scrollRef} header={header} footer={footer}>
        <SectionViewsContext value={sectionViews}>{children}</SectionViewsContext>
      </Screen>
      <ConfirmSheet {...sheetProps} />
    </>
  );
};

export default FormScreen;
