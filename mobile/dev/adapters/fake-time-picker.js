const FakeTimePicker = ({ title, value, onConfirm }) => (
  <input
    type="time"
    aria-label={title}
    defaultValue={value}
    onBlur={(event) => onConfirm(event.target.value)}
  />
);

export default FakeTimePicker;
