import { render, screen } from '@testing-library/react-native';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import Illustration, { SCENES } from '../../../components/illustrations/illustration';

// A misspelt PALETTE key is undefined, which react-native-svg draws as black or not at all.
const hasColor = ({ fill, stroke }) => Boolean(stroke) || (Boolean(fill) && fill !== 'none');

it.each(Object.keys(SCENES))('gives every shape of %s a colour', (name) => {
  render(<Illustration name={name} />);

  const uncoloredShapes = [Circle, Ellipse, Path, Rect]
    .flatMap((shapeType) => screen.UNSAFE_queryAllByType(shapeType))
    .map((shape) => shape.props)
    .filter((shapeProps) => !hasColor(shapeProps));
  expect(uncoloredShapes).toEqual([]);
});
