import type {ReactNode} from 'react';
import type {LineSample} from '../../services/api/generated';
import {formatTailwind, formatTemperature} from '../../services/weatherFormat';
import {MapChip, MapChipText} from '../map/mapChips';
import {SkyIcon} from './SkyIcon';
import {WindArrow} from './weatherGlyphs';
import {getTailwindColor} from './windColors';

export function SampleChip({
  sample,
  isGreyed,
}: {
  sample: LineSample;
  isGreyed: boolean;
}): ReactNode {
  const windColor = getTailwindColor(sample.tailwindMps, isGreyed);
  return (
    <MapChip>
      <SkyIcon symbol={sample.symbol} size={18} isGreyed={isGreyed} />
      <MapChipText
        text={formatTemperature(sample.tempC)}
        color={isGreyed ? 'iconInactive' : 'onOverlay'}
      />
      <WindArrow windFromDeg={sample.windFromDeg} color={windColor} />
      <MapChipText
        text={formatTailwind(sample.tailwindMps)}
        color={windColor}
      />
    </MapChip>
  );
}
