import { Children, isValidElement } from 'react';

// The Unicode blocks Ethiopic, Ethiopic Supplement, Ethiopic Extended and Ethiopic Extended-A.
const ETHIOPIC_PATTERN = /[\u1200-\u139F\u2D80-\u2DDF\uAB00-\uAB2F]/;

const containsEthiopic = (content) =>
  Children.toArray(content).some((child) =>
    isValidElement(child) ? containsEthiopic(child.props.children) : ETHIOPIC_PATTERN.test(child),
  );

/** Returns the FONT_FAMILIES key for `content`, a string or a tree of React children. */
export const detectScript = (content) => (containsEthiopic(content) ? 'ethiopic' : 'latin');
