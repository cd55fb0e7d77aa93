import dayjs from 'dayjs';

const MIN_DRIVING_SPEED_MPS = 7;

/** Guesses the activity from the average speed. */
export function getDefaultActivity({ distanceM, endedDurationS }) {
  return distanceM / endedDurationS >= MIN_DRIVING_SPEED_MPS ? 'drive' : 'hike';
}

function getPeriodName(hour) {
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Returns a name such as "Saturday morning". */
export function getDefaultName(startMs) {
  const start = dayjs(startMs);
  return `${start.format('dddd')} ${getPeriodName(start.hour())}`;
}
