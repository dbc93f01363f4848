import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {PigeonGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import type {MyRace} from '../../../services/api/generated';

const MAX_SLOT_COUNT = 8;

function Slot({
  hasArrived,
  weight,
}: {
  hasArrived: boolean;
  weight: number;
}): ReactNode {
  return (
    <View
      className={clsx(
        'h-8 min-w-7 items-center justify-center rounded-small',
        hasArrived ? 'bg-primary' : 'border border-dashed border-borderControl',
      )}
      style={{flex: weight}}>
      <Icon
        icon={hasArrived ? Home2 : PigeonGlyph}
        variant="Bold"
        size={18}
        color={hasArrived ? 'onPrimary' : 'iconInactive'}
      />
    </View>
  );
}

/** One slot for each pigeon. A larger team gets two slots whose widths are in proportion. */
export function ArrivalSlots({
  myRace: {entryCount, arrivalCount},
}: {
  myRace: MyRace;
}): ReactNode {
  const slots =
    entryCount <= MAX_SLOT_COUNT
      ? Array.from({length: entryCount}, (_, index) => ({
          hasArrived: index < arrivalCount,
          weight: 1,
        }))
      : [
          {hasArrived: true, weight: arrivalCount},
          {hasArrived: false, weight: entryCount - arrivalCount},
        ].filter(({weight}) => weight > 0);
  return (
    <View aria-hidden className="flex-row gap-1">
      {slots.map((slot, index) => (
        <Slot key={index} {...slot} />
      ))}
    </View>
  );
}
