import Animated, { ZoomIn } from 'react-native-reanimated';

const PopIn = ({ style, children }) => (
  <Animated.View entering={ZoomIn.springify()} style={style}>
    {children}
  </Animated.View>
);

export default PopIn;
