import Animated, { ZoomIn } from 'react-native-reanimated';

const PopIn = ({ children }) => (
  <Animated.View entering={ZoomIn.springify()}>{children}</Animated.View>
);

export default PopIn;
