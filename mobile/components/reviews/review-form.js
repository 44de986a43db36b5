import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ReviewSubject from './review-subject';
import StarField from './star-field';
import { MAX_COMMENT_LENGTH } from '../../constants/reviews';
import { useFormatters } from '../../hooks/use-formatters';
import { useSaveReview } from '../../hooks/use-reviews';
import { showToast } from '../../stores/toast-store';
import { playSuccessHaptic } from '../../utils/haptics';
import { buildPublicTextRules } from '../../utils/text-rules';
import FormScreen from '../forms/form-screen';
import FormSection from '../forms/form-section';
import Banner from '../ui/banner';
import FormInput from '../ui/form-input';

/** Creates a review of the other user of `connection`, or edits `review` when there is one. */
const ReviewForm = ({ connection, review, header }) => {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { formatDateTime } = useFormatters();
  const saveReview = useSaveReview({ connectionId: connection.id, reviewId: review?.id });
  const form = useForm({
    // A cached `review` can be stale: its refresh updates the fields that the user has not edited.
    values: { stars: review?.stars ?? null, comment: review?.comment ?? '' },
    resetOptions: { keepDirtyValues: true },
    shouldFocusError: false,
  });
  const { otherUser } = connection;
  const editPeriodMessage = review
    ? t('reviews.form.editableUntil', { time: formatDateTime(review.editableUntil) })
    : t('reviews.form.publicNotice');

  const closeForm = () => {
    playSuccessHaptic();
    showToast(t('reviews.form.saved'));
    goBack();
  };

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel={review ? t('reviews.form.update') : t('reviews.form.submit')}
      onSubmit={({ stars, comment }) => saveReview.mutateAsync({ stars, comment: comment.trim() })}
      onSaved={closeForm}
    >
      <FormSection fieldNames={['stars']}>
        <ReviewSubject user={otherUser} caption={t(`reviews.form.questions.${otherUser.role}`)} />
        <StarField control={form.control} />
      </FormSection>
      <FormSection
        title={t('reviews.form.comment')}
        accessory={t('profile.editor.optional')}
        fieldNames={['comment']}
      >
        <FormInput
          control={form.control}
          name="comment"
          rules={buildPublicTextRules(t, { maxLength: MAX_COMMENT_LENGTH })}
          aria-label={t('reviews.form.comment')}
          placeholder={t(`reviews.form.placeholders.${otherUser.role}`)}
          characterLimit={MAX_COMMENT_LENGTH}
          multiline
        />
      </FormSection>
      <Banner icon={review ? 'time' : 'eye'} message={editPeriodMessage} />
    </FormScreen>
  );
};

export default ReviewForm;
