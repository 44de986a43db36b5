export const formatUserName = (user, t) => user?.displayName ?? t('common.deletedUser');
