import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultSummary} from '../../../components/arrivals/ResultSummary';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {StatGroup} from '../../../components/base/StatGroup';
import {Button} from '../../../components/buttons/Button';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import type {ImportReport} from '../../../services/api/generated';
import {formatCount} from '../../../utils/numberFormat';
import {AbsentRowsCard} from './AbsentRowsCard';
import {EncodingButton} from './EncodingButton';
import {ExpandableRows} from './ExpandableRows';
import {FileHeading} from './FileHeading';
import {IssueRow} from './IssueRow';
import {NeutralizationQuestion} from './NeutralizationQuestion';
import {PreviewCard} from './PreviewCard';
import {PreviewFooter} from './PreviewFooter';
import type {StepProps} from './stepProps';

export function PreviewStep(
  props: StepProps & {report: ImportReport},
): ReactNode {
  const {t} = useTranslation();
  const {race, flow, selection, report} = props;
  const {
    rowCount,
    addedCount,
    changedCount,
    warningCount,
    laterDayArrivalCount,
  } = report;
  return (
    <>
      <ScrollContent>
        <Card className="px-4 pb-3.5">
          <FileHeading
            name={selection.file.name}
            detail={t('imports.rowCount', {
              count: rowCount,
              total: formatCount(rowCount),
            })}
          />
          <Divider className="mb-3" />
          <StatGroup
            stats={[
              {label: t('imports.added'), value: formatCount(addedCount)},
              {label: t('imports.changed'), value: formatCount(changedCount)},
              {
                label: t('imports.unchanged'),
                value: formatCount(rowCount - addedCount - changedCount),
              },
            ]}
          />
        </Card>
        {laterDayArrivalCount > 0 && (
          <NeutralizationQuestion
            race={race}
            arrivalCount={laterDayArrivalCount}
          />
        )}
        {report.absentCount > 0 && (
          <AbsentRowsCard race={race} report={report} />
        )}
        {warningCount > 0 && (
          <PreviewCard
            icon={Danger}
            tone="warning"
            title={t('imports.warningsTitle', {
              count: warningCount,
              total: formatCount(warningCount),
            })}
            message={t('imports.warningsMessage')}>
            <ExpandableRows
              items={report.warnings}
              totalCount={warningCount}
              initialCount={3}
              renderItem={warning => (
                <IssueRow issue={warning} tone="warning" race={race} />
              )}
            />
          </PreviewCard>
        )}
        <PreviewCard
          icon={Eye}
          tone="positive"
          title={t('imports.rowsTitle')}
          message={t('imports.rowsMessage')}>
          <ExpandableRows
            items={report.previewRows}
            totalCount={rowCount}
            initialCount={8}
            renderItem={row => <ResultSummary race={race} {...row} />}
          />
        </PreviewCard>
        <EncodingButton flow={flow} selection={selection} />
        <Button
          label={t('imports.chooseAnotherFile')}
          variant="outline"
          size="medium"
          isDisabled={flow.saveMutation.isPending}
          onPress={() => void flow.pickFile()}
        />
      </ScrollContent>
      <PreviewFooter {...props} />
    </>
  );
}
