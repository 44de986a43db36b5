import ListRow from './list-row';
import SelectionMark from './selection-mark';

const RadioRow = ({ selected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-label={rowProps.title}
    accessibilityHint={rowProps.subtitle}
    aria-checked={selected}
    trailing={<SelectionMark selected={selected} />}
    {...rowProps}
  />
);

export default RadioRow;
