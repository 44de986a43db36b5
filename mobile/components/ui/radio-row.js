import ListRow from './list-row';
import SelectionMark from './selection-mark';

const RadioRow = ({ role = 'radio', selected, ...rowProps }) => (
  <ListRow
    role={role}
    aria-label={rowProps.title}
    accessibilityHint={rowProps.subtitle}
    aria-checked={selected}
    trailing={<SelectionMark selected={selected} square={role === 'checkbox'} />}
    {...rowProps}
  />
);

export default RadioRow;
