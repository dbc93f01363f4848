import type {MapMarker} from '../../platform/views';
import type {LineSample} from '../../services/api/generated';
import {
  describeSample,
  formatTailwind,
  formatTemperature,
} from '../../services/weatherFormat';
import type {GeoLine} from '../../utils/greatCircle';
import {interpolateLine} from '../../utils/lineGeometry';
import {
  createCalloutMarker,
  type Callout,
  type PositionedCallout,
} from '../map/calloutMarker';
import {estimateSampleChipSize} from '../map/calloutSizes';
import {
  CHIP_GAP,
  createLabelCallout,
  createNoticeCallouts,
  positionCallouts,
  type MapFrame,
} from '../map/lineCallouts';
import type {MapNotice} from '../map/mapChips';
import {LoftPin, ReleaseRing} from '../map/mapPins';
import {SampleChip} from './SampleChip';

const RELEASE_PIN_RADIUS = 9;
const LOFT_PIN_RADIUS = 17;

interface WeatherMapContent {
  line: GeoLine;
  startLabel: string;
  endLabel: string;
  /** One for each sample point, both ends included. */
  samples: LineSample[];
  isGreyed: boolean;
  notice: MapNotice | undefined;
}

/** The ends carry labels, so a line without inner points shows its release weather at the midpoint. */
function createSampleCallouts({
  line,
  samples,
  isGreyed,
}: WeatherMapContent): Callout[] {
  const chipSamples =
    samples.length > 2
      ? samples.slice(1, -1)
      : samples
          .slice(0, 1)
          .map(sample => ({...sample, ...interpolateLine(line, 0.5)}));
  return chipSamples.map(sample => ({
    id: `weather-chip:${[sample.lat, sample.lng, sample.symbol, isGreyed, describeSample(sample)].join()}`,
    point: {lat: sample.lat, lng: sample.lng},
    size: estimateSampleChipSize(
      formatTemperature(sample.tempC) + formatTailwind(sample.tailwindMps),
    ),
    gap: CHIP_GAP,
    content: <SampleChip sample={sample} isGreyed={isGreyed} />,
    accessibilityLabel: describeSample(sample),
    hasConnector: true,
  }));
}

/** Positions the notice, the end labels and then each chip that still fits. */
export function positionWeatherCallouts(
  content: WeatherMapContent,
  frame: MapFrame,
): PositionedCallout[] {
  const {line, notice} = content;
  const startPin = {point: line.start, radius: RELEASE_PIN_RADIUS};
  const endPin = {point: line.end, radius: LOFT_PIN_RADIUS};
  const notices = notice ? createNoticeCallouts(notice, line) : [];
  const labels = [
    createLabelCallout('release-label', content.startLabel, startPin),
    createLabelCallout('loft-label', content.endLabel, endPin),
  ];
  const chips = createSampleCallouts(content);
  const callouts = positionCallouts(
    [...notices, ...labels, ...chips],
    [startPin, endPin],
    frame,
  );
  // On a small map the labels can leave no room for any chip; the weather then takes precedence.
  return callouts.some(callout => callout.hasConnector)
    ? callouts
    : positionCallouts([...chips, ...labels], [startPin, endPin], frame);
}

export function createWeatherMarkers(
  {start, end}: GeoLine,
  callouts: PositionedCallout[],
): MapMarker[] {
  return [
    ...callouts.map(createCalloutMarker),
    {id: 'release', point: start, content: <ReleaseRing />},
    {id: 'loft', point: end, content: <LoftPin />},
  ];
}
