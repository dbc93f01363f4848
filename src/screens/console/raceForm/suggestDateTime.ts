import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {LocalDateTime} from '../../../utils/localDateTime';

/** Returns `time` on the day that lies `dayOffset` days after `reference`. */
export function suggestDateTime(
  reference: LocalDateTime,
  dayOffset: number,
  time: string,
): LocalDateTime {
  return `${format(addDays(parseISO(reference), dayOffset), 'yyyy-MM-dd')}T${time}`;
}
