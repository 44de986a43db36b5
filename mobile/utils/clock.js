export const CLOCKS = ['ethiopian', '24h'];

const DAY_PERIODS = ['night', 'morning', 'afternoon', 'evening'];

const padNumber = (number) => String(number).padStart(2, '0');

export const parseTime = (time) => {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
};

export const buildTime = ({ hour, minute }) => `${padNumber(hour)}:${padNumber(minute)}`;

/** Returns the minutes from midnight to the HH:mm `time`. */
export const parseMinutes = (time) => {
  const { hour, minute } = parseTime(time);
  return hour * 60 + minute;
};

/** The Ethiopian clock counts hours from 06:00 and 18:00, so 08:00 is 2:00 in the morning. */
export const convertToEthiopianClock = (time) => {
  const { hour, minute } = parseTime(time);
  return {
    time: `${(hour + 6) % 12 || 12}:${padNumber(minute)}`,
    period: DAY_PERIODS[Math.floor((hour % 24) / 6)],
  };
};
