import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AreaField from '../../components/area/area-field';
import FormScreen from '../../components/forms/form-screen';
import FormSection from '../../components/forms/form-section';
import StepperField from '../../components/forms/stepper-field';
import HelperSections from '../../components/profile/editor/helper-sections';
import IdentitySection from '../../components/profile/editor/identity-section';
import OnboardingIntro from '../../components/profile/editor/onboarding-intro';
import SignOutButton from '../../components/profile/editor/sign-out-button';
import Card from '../../components/ui/card';
import ConfirmSheet from '../../components/ui/confirm-sheet';
import Header from '../../components/ui/header';
import { useMe } from '../../hooks/use-me';
import { cacheProfile, useChangePhoto, useSaveProfile } from '../../hooks/use-profile';
import { showToast } from '../../stores/toast-store';
import { playSuccessHaptic } from '../../utils/haptics';
import { buildProfileBody, buildProfileValues } from '../../utils/profile-form';

const MAX_HOUSEHOLD_SIZE = 20;

const ProfileEditScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const form = useForm({ defaultValues: buildProfileValues(me), shouldFocusError: false });
  const saveProfile = useSaveProfile();
  const changePhoto = useChangePhoto();
  const [isPhotoRetryOpen, setIsPhotoRetryOpen] = useState(false);
  const isOnboarding = !me.profile;

  const submitProfile = ({ photoChange, ...values }) =>
    saveProfile.mutateAsync({ profile: buildProfileBody(me.role, values), photoChange });

  const leaveEditor = () => {
    setIsPhotoRetryOpen(false);
    playSuccessHaptic();
    showToast(t('profile.editor.saved'));
    if (!isOnboarding) navigation.goBack();
  };

  const retryPhoto = () =>
    changePhoto.mutate(saveProfile.variables.photoChange, { onSuccess: leaveEditor });

  const skipPhoto = () => {
    cacheProfile(saveProfile.data.me);
    leaveEditor();
  };

  const header = isOnboarding ? (
    <Header title={t('profile.editor.createTitle')} right={<SignOutButton />} />
  ) : (
    <Header title={t('profile.editor.editTitle')} onClose={navigation.goBack} />
  );

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel={isOnboarding ? t('profile.editor.finish') : t('common.save')}
      onSubmit={submitProfile}
      onSaved={({ photoError }) => (photoError ? setIsPhotoRetryOpen(true) : leaveEditor())}
    >
      {isOnboarding && <OnboardingIntro userRole={me.role} />}
      <IdentitySection control={form.control} savedPhotoUrl={me.profile?.photoUrl} />
      <FormSection title={t('profile.editor.area')} fieldNames={['areaName']}>
        <AreaField control={form.control} />
      </FormSection>
      {me.role === 'helper' ? (
        <HelperSections control={form.control} />
      ) : (
        <Card>
          <StepperField
            control={form.control}
            name="householdSize"
            label={t('profile.editor.household')}
            min={1}
            max={MAX_HOUSEHOLD_SIZE}
          />
        </Card>
      )}
      <ConfirmSheet
        visible={isPhotoRetryOpen}
        icon="image"
        title={t('profile.photo.failure.title')}
        message={t('profile.photo.failure.message')}
        error={changePhoto.error ?? saveProfile.data?.photoError}
        pending={changePhoto.isPending}
        confirmLabel={t('common.tryAgain')}
        cancelLabel={t('profile.photo.failure.skip')}
        onConfirm={retryPhoto}
        onClose={skipPhoto}
      />
    </FormScreen>
  );
};

export default ProfileEditScreen;
