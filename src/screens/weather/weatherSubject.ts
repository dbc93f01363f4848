import type {ArrivalEstimate, Race} from '../../services/api/generated';
import type {GeoLine} from '../../utils/greatCircle';

/** The line whose weather is shown. */
export interface WeatherSubject {
  line: GeoLine;
  /** Undefined for a line that has not been saved. */
  name: string | undefined;
  startLabel: string;
  endLabel: string;
  /** Defaults to the phone's time zone. */
  utcOffset?: string;
  race?: Pick<Race, 'status' | 'releaseAt'> & {
    arrivalEstimate: ArrivalEstimate | undefined;
  };
}
