import {TZDate} from '@date-fns/tz';
import {addDays, format} from 'date-fns';

export const TIME_ZONE = 'Asia/Shanghai';
const UTC_OFFSET = '+08:00';

/** Returns `time`, given as HH:mm in TIME_ZONE, on the day that is `dayOffset` days after `date`. */
export function createLocalTime(
  date: Date,
  dayOffset: number,
  time: string,
): Date {
  const day = format(
    addDays(new TZDate(date, TIME_ZONE), dayOffset),
    'yyyy-MM-dd',
  );
  return new Date(`${day}T${time}${UTC_OFFSET}`);
}
