import Text from './text';

/** Renders a slot that accepts either a string, shown as secondary text, or an element. */
const Accessory = ({ content }) =>
  typeof content === 'string' ? <Text variant="secondary">{content}</Text> : content;

export default Accessory;
