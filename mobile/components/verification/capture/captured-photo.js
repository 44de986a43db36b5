import { Image } from 'expo-image';

// expo-image's default disk cache would keep a copy after the file is deleted.
const CapturedPhoto = ({ photo, label, contentFit = 'contain', style }) => (
  <Image
    accessible={Boolean(label)}
    accessibilityLabel={label}
    source={{ uri: photo.uri }}
    contentFit={contentFit}
    cachePolicy="none"
    style={style}
  />
);

export default CapturedPhoto;
