import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PALETTE } from './palette';
import { House, Sun, Tree } from './parts/landscape';

const Skyline = () => (
  <View aria-hidden style={styles.frame}>
    <Svg width="100%" height="100%" viewBox="0 0 390 130" preserveAspectRatio="xMidYMax slice">
      <Sun x={312} y={46} scale={1.85} />
      <Path d="M0 78Q60 28 130 66T270 60T390 56V130H0z" fill={PALETTE.green} />
      <Path d="M0 108Q100 78 200 102T390 94V130H0z" fill={PALETTE.brightGreen} />
      <Tree x={42} y={130} color={PALETTE.darkGreen} />
      <House x={119} y={130} scale={0.74} roof={PALETTE.rust} />
      <House x={198} y={130} wall={PALETTE.cream} />
      <House x={275} y={130} scale={0.69} roof={PALETTE.ochre} />
      <Tree x={348} y={134} color={PALETTE.darkGreen} />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  frame: { aspectRatio: 390 / 130, width: '100%' },
});

export default Skyline;
