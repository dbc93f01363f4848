import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import LocationCross from 'iconsax-react-nativejs/dist/esm/LocationCross';
import LocationTick from 'iconsax-react-nativejs/dist/esm/LocationTick';
import PauseCircle from 'iconsax-react-nativejs/dist/esm/PauseCircle';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import StopCircle from 'iconsax-react-nativejs/dist/esm/StopCircle';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import {
  getStatus,
  type NavigationEnding,
  type NavigationStatus,
} from '../../store/venueNavigation/navigationRules';
import type {NavigationSession} from '../../store/venueNavigation/navigationSession';
import {describeGuidance} from '../../store/venueNavigation/navigationText';
import type {Tone} from '../base/tones';
import {OfflineGlyph} from '../icons/glyphs';
import type {IconComponent} from '../icons/Icon';
import {MANEUVER_GLYPHS} from './navigationGlyphs';

const STATUS_ICONS: Record<NavigationStatus, IconComponent> = {
  paused: PauseCircle,
  locationOff: GpsSlash,
  locating: Gps,
  routing: Routing,
  routeUnavailable: OfflineGlyph,
  joiningRoute: Routing,
  guiding: Routing,
  rerouting: Routing,
  offRoute: LocationCross,
  pastRouteEnd: Flag,
};

export const ENDING_ICONS: Record<
  NavigationEnding,
  {icon: IconComponent; tone: Tone}
> = {
  arrived: {icon: LocationTick, tone: 'primary'},
  stopped: {icon: StopCircle, tone: 'accent'},
  timedOut: {icon: Timer1, tone: 'warning'},
  noRoute: {icon: LocationCross, tone: 'warning'},
  interrupted: {icon: PauseCircle, tone: 'accent'},
};

/** Returns the icon for the text of `describeGuidance`. */
export function getGuidanceIcon(session: NavigationSession): IconComponent {
  const {nextStep} = describeGuidance(session);
  return nextStep
    ? MANEUVER_GLYPHS[nextStep.maneuver]
    : STATUS_ICONS[getStatus(session)];
}
