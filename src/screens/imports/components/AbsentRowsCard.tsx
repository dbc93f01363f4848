import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultSummary} from '../../../components/arrivals/ResultSummary';
import type {ImportReport, Race} from '../../../services/api/generated';
import {formatCount} from '../../../utils/numberFormat';
import {ExpandableRows} from './ExpandableRows';
import {PreviewCard} from './PreviewCard';

export function AbsentRowsCard({
  race,
  report: {absentCount, absentRows},
}: {
  race: Race;
  report: ImportReport;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <PreviewCard
      icon={MessageQuestion}
      tone="accent"
      title={t('imports.absentTitle', {
        count: absentCount,
        total: formatCount(absentCount),
      })}
      message={t('imports.absentMessage')}>
      <ExpandableRows
        items={absentRows}
        totalCount={absentCount}
        initialCount={3}
        renderItem={row => <ResultSummary race={race} {...row} />}
      />
    </PreviewCard>
  );
}
