import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/base/Badge';
import type {Race} from '../../../services/api/generated';
import {formatForeignOffset} from '../../../services/timeFormat';
import {formatCount} from '../../../utils/numberFormat';

export function RaceFacts({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const {prizeCount, neutralization} = race;
  const offset = formatForeignOffset(race.releaseAt, race.utcOffset);
  return (
    <View className="flex-row flex-wrap gap-1.5 px-1">
      {offset !== undefined && (
        <Badge
          icon={Clock}
          tone="neutral"
          label={t('raceDetail.timesIn', {offset})}
        />
      )}
      {race.kind === 'training' && (
        <Badge icon={Timer1} tone="positive" label={t('raceKind.training')} />
      )}
      {prizeCount !== null && (
        <Badge
          icon={Cup}
          tone="warning"
          label={t('raceDetail.prizeCount', {
            count: prizeCount,
            total: formatCount(prizeCount),
          })}
        />
      )}
      {neutralization && (
        <Badge
          icon={Moon}
          tone="accent"
          label={`${t('raceDetail.nightHours')} ${neutralization.startTime} – ${neutralization.endTime}`}
        />
      )}
    </View>
  );
}
