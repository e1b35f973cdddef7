import { differenceInCalendarDays, format, parseISO } from 'date-fns';

const CLOSED_LABELS = { cancelled: 'Cancelled', ended: 'Ended' };

// Times arrive as wall time plus offset. They are read as text so the device's zone plays no part.
const dayOf = (time) => time.slice(0, 10);
const clockOf = (time) => time.slice(11, 16);
const offsetOf = (time) => Date.parse(`${time.slice(0, 19)}Z`) - Date.parse(time);

export const isClosed = ({ status }) => status in CLOSED_LABELS;

export const momentText = (time) =>
  `${format(parseISO(dayOf(time)), 'EEE d MMM yyyy')}, ${clockOf(time)}`;

export function spanText({ start, end }) {
  const day = (time, pattern) => format(parseISO(dayOf(time)), pattern);
  return dayOf(start) === dayOf(end)
    ? `${day(start, 'EEE d MMM')}, ${clockOf(start)} – ${clockOf(end)}`
    : `${day(start, 'd MMM')} – ${day(end, 'd MMM yyyy')}`;
}

/** Counts calendar days at the activity's place. */
export function countdownText({ start, status }, now = Date.now()) {
  if (isClosed({ status })) return CLOSED_LABELS[status];
  if (Date.parse(start) <= now) return 'On now';
  const todayThere = dayOf(new Date(now + offsetOf(start)).toISOString());
  const days = differenceInCalendarDays(parseISO(dayOf(start)), parseISO(todayThere));
  return ['Today', 'Tomorrow'][days] ?? `${days} days`;
}

export const seatsText = ({ memberCount, capacity }) => `${memberCount} of ${capacity} going`;
