export const formatUserName = (user, t) => user?.displayName ?? t('profile.deletedUser');
