import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import UserAvatar from '../../../components/profile/user-avatar';
import { createProfile } from '../../support/factories';
import { renderScreen } from '../../support/render-screen';

it.each([
  [56, 'http://api.test/thumbnail'],
  [96, 'http://api.test/photo'],
])('at size %i loads %s with the bearer token', async (size, uri) => {
  const profile = createProfile({ photoUrl: '/photo', thumbnailUrl: '/thumbnail' });

  await renderScreen(() => <UserAvatar user={profile} size={size} />);

  const headers = { Authorization: 'Bearer test-token' };
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri, headers });
});

it('loads no image for a user without a photo', async () => {
  await renderScreen(() => <UserAvatar user={createProfile()} />);

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});
