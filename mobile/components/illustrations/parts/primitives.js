import { G, Path } from 'react-native-svg';

/** Positions a part. Every part forwards these props and is drawn around its own origin. */
export const Group = ({ x = 0, y = 0, scale = 1, rotation = 0, children }) => (
  <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>{children}</G>
);

export const Stroke = ({ d, color, width = 4, ...pathProps }) => (
  <Path
    d={d}
    fill="none"
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
    {...pathProps}
  />
);

/** A filled path with rounded corners. */
export const Shape = ({ d, color }) => <Stroke d={d} color={color} width={3} fill={color} />;
