import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import IconTile from '../ui/icon-tile';

/** The pictograms of the first two services of `post`, for use on a Card. */
const PostPicture = ({ post }) => {
  const { colors } = useTheme();
  const [firstService, secondService] = post.services;

  return (
    <View>
      <IconTile service={firstService} size={52} />
      {secondService && (
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <IconTile service={secondService} size={26} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.full, bottom: -10, padding: 2, position: 'absolute', right: -9 },
});

export default PostPicture;
