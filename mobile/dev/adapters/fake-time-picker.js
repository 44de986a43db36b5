import TimePickerSheet from '../../components/date/time-picker-sheet';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { buildTime, parseTime } from '../../utils/clock';

const OPTION_COUNTS = { hour: 24, minute: 60 };

const ROW_STYLE = {
  display: 'flex',
  gap: SPACING.md,
  justifyContent: 'center',
  padding: SPACING.lg,
};
const SELECT_STYLE = {
  appearance: 'none',
  border: 0,
  borderRadius: RADII.lg,
  font: '600 44px system-ui',
  padding: `${SPACING.lg}px ${SPACING.xl}px`,
};

const FakeSpinner = ({ value, onChange }) => {
  const { colors } = useTheme();
  const parts = parseTime(value === '24:00' ? '00:00' : value);

  return (
    <div style={ROW_STYLE}>
      {Object.entries(OPTION_COUNTS).map(([partName, optionCount]) => (
        <select
          key={partName}
          aria-label={partName}
          value={parts[partName]}
          onChange={(event) => onChange(buildTime({ ...parts, [partName]: event.target.value }))}
          style={{ ...SELECT_STYLE, background: colors.fill, color: colors.text }}
        >
          {Array.from({ length: optionCount }, (_, number) => (
            <option key={number} value={number}>
              {String(number).padStart(2, '0')}
            </option>
          ))}
        </select>
      ))}
    </div>
  );
};

const FakeTimePicker = (props) => <TimePickerSheet Spinner={FakeSpinner} {...props} />;

export default FakeTimePicker;
