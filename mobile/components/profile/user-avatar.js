import { usePhotoSource } from '../../hooks/use-photo-source';
import Avatar from '../ui/avatar';

const MAX_THUMBNAIL_SIZE = 64;

const UserAvatar = ({ user, size, style }) => {
  const source = usePhotoSource(size > MAX_THUMBNAIL_SIZE ? user?.photoUrl : user?.thumbnailUrl);

  return <Avatar name={user?.displayName} source={source} size={size} style={style} />;
};

export default UserAvatar;
