import { useState } from 'react';

import { buildDate, countDaysInMonth, getDateParts } from '../../utils/calendar';

const EMPTY_PARTS = { day: null, month: null, year: null };

/** Edits the date `value` part by part. `onChange` receives null while a part is missing. */
export const useDateParts = ({ value, onChange, initialCalendar }) => {
  const [calendar, setCalendar] = useState(initialCalendar);
  const [incompleteParts, setIncompleteParts] = useState(EMPTY_PARTS);
  const parts = value ? getDateParts(value, calendar) : incompleteParts;

  const selectCalendar = (nextCalendar) => {
    if (nextCalendar === calendar) return;
    setCalendar(nextCalendar);
    // An incomplete date has no equivalent in the other calendar.
    setIncompleteParts(EMPTY_PARTS);
  };

  const selectPart = (partName, partValue) => {
    const nextParts = { ...parts, [partName]: partValue };
    // Moving the day to the month's end instead could pass unnoticed in a date of birth.
    if (nextParts.day > countDaysInMonth(nextParts, calendar)) nextParts.day = null;
    const isComplete = Object.values(nextParts).every(Boolean);
    setIncompleteParts(isComplete ? EMPTY_PARTS : nextParts);
    onChange(isComplete ? buildDate(nextParts, calendar) : null);
  };

  return { calendar, parts, selectCalendar, selectPart };
};
