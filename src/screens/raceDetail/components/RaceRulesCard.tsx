import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/base/Card';
import {DetailRow} from '../../../components/races/DetailRow';
import type {Race} from '../../../services/api/generated';
import {formatCount} from '../../../utils/numberFormat';

/** Lists the settings that differ from an ordinary race's, and renders nothing when none does. */
export function RaceRulesCard({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const {kind, prizeCount, neutralization} = race;
  const rows = [
    {
      label: t('raceDetail.kind'),
      value: kind === 'training' ? t('raceKind.training') : null,
    },
    {
      label: t('raceForm.prizeCount'),
      value: prizeCount === null ? null : formatCount(prizeCount),
    },
    {
      label: t('raceDetail.nightHours'),
      value:
        neutralization &&
        `${neutralization.startTime} – ${neutralization.endTime}`,
    },
  ];
  return (
    rows.some(({value}) => value !== null) && (
      <Card className="px-4 py-2.5">
        {rows.map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </Card>
    )
  );
}
