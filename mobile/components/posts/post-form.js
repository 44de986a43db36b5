import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ScheduleSection from './schedule-section';
import StartDateField from './start-date-field';
import { useSavePost } from '../../hooks/use-posts';
import { showToast } from '../../stores/toast-store';
import { playSuccessHaptic } from '../../utils/haptics';
import { buildPostBody } from '../../utils/post-form';
import AreaField from '../area/area-field';
import AmountRangeField from '../forms/amount-range-field';
import FormScreen from '../forms/form-screen';
import FormSection from '../forms/form-section';
import OptionalTextSection from '../forms/optional-text-section';
import ServicesField from '../forms/services-field';
import Card from '../ui/card';
import SwitchRow from '../ui/switch-row';

const MAX_NOTES_LENGTH = 500;

/** Creates a post when `postId` is undefined. `ref` is that of FormScreen. */
const PostForm = ({ postId, defaultValues, header, ref }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues, shouldFocusError: false });
  const savePost = useSavePost(postId);
  const { control } = form;

  const showMatches = (post) => {
    playSuccessHaptic();
    showToast(t('posts.editor.saved'));
    navigation.popTo('Tabs', { screen: 'Home', params: { view: 'matches', postId: post.id } });
  };

  return (
    <FormScreen
      ref={ref}
      form={form}
      header={header}
      submitLabel={t('posts.editor.submit')}
      onSubmit={(values) => savePost.mutateAsync(buildPostBody(values))}
      onSaved={showMatches}
    >
      <FormSection title={t('posts.editor.services')} fieldNames={['services']}>
        <ServicesField control={control} />
      </FormSection>
      <ScheduleSection control={control} />
      <Card list>
        <Controller
          control={control}
          name="liveIn"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              icon="bed"
              tone="violet"
              title={t('posts.editor.liveIn')}
              value={value}
              onValueChange={onChange}
            />
          )}
        />
      </Card>
      <FormSection title={t('posts.editor.budget')} fieldNames={['budgetMin', 'budgetMax']}>
        <AmountRangeField control={control} minName="budgetMin" maxName="budgetMax" />
      </FormSection>
      <FormSection title={t('posts.editor.area')} fieldNames={['areaName']}>
        <AreaField control={control} />
      </FormSection>
      <FormSection title={t('posts.editor.startDate')} fieldNames={['startDate']}>
        <StartDateField control={control} />
      </FormSection>
      <OptionalTextSection
        control={control}
        name="notes"
        title={t('posts.editor.notes')}
        placeholder={t('posts.editor.notesPlaceholder')}
        maxLength={MAX_NOTES_LENGTH}
      />
    </FormScreen>
  );
};

export default PostForm;
