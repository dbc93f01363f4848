import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import type {Race} from '../../../services/api/generated';
import {formatForeignOffset} from '../../../services/timeFormat';
import {formatCount} from '../../../utils/numberFormat';

export function RaceFacts({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const {prizeCount, neutralization} = race;
  const offset = formatForeignOffset(race.releaseAt, race.utcOffset);
  const facts = [
    offset && t('raceDetail.timesIn', {offset}),
    race.kind === 'training' && t('raceKind.training'),
    prizeCount &&
      t('raceDetail.prizeCount', {
        count: prizeCount,
        total: formatCount(prizeCount),
      }),
    neutralization &&
      `${t('raceDetail.nightHours')} ${neutralization.startTime} – ${neutralization.endTime}`,
  ].filter(Boolean);
  if (facts.length === 0) {
    return null;
  }
  return (
    <AppText
      variant="labelSmall"
      color="textSecondary"
      className="pt-1 text-center">
      {facts.join(' · ')}
    </AppText>
  );
}
