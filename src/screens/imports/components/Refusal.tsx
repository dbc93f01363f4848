import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Icon} from '../../../components/icons/Icon';
import type {ImportProblem, Race} from '../../../services/api/generated';
import {describeProblem} from '../../../services/errorMessages';
import {formatCount} from '../../../utils/numberFormat';
import {ExpandableRows} from './ExpandableRows';
import {FileHeading} from './FileHeading';
import {IssueRow} from './IssueRow';
import {StepIntro} from './StepIntro';

interface RefusalProps {
  problem: ImportProblem;
  fileName: string;
  race: Race;
}

export function RefusalIntro({
  problem: {invalidLineCount},
}: Pick<RefusalProps, 'problem'>): ReactNode {
  const {t} = useTranslation();
  return (
    <StepIntro
      icon={
        <View className="h-14 w-14 items-center justify-center rounded-full bg-danger">
          <Icon icon={Danger} variant="Bold" size={28} color="onDanger" />
        </View>
      }
      title={t('imports.refusedTitle')}
      message={
        invalidLineCount
          ? t('imports.refusedLines', {
              count: invalidLineCount,
              total: formatCount(invalidLineCount),
            })
          : t('imports.refusedFile')
      }
    />
  );
}

export function RefusalCard({
  problem,
  fileName,
  race,
}: RefusalProps): ReactNode {
  const {t} = useTranslation();
  const {errors = [], errorCount = 0, invalidLineCount = 0, rowCount} = problem;
  const detail = rowCount
    ? t('imports.invalidRowCount', {
        count: rowCount,
        invalid: formatCount(invalidLineCount),
        total: formatCount(rowCount),
      })
    : undefined;
  return (
    <Card className="px-4 py-0.5">
      <FileHeading name={fileName} detail={detail} />
      {errors.length === 0 && (
        <>
          <Divider />
          <AppText
            role="alert"
            variant="bodyMedium"
            color="textDanger"
            className="py-3">
            {describeProblem(problem)}
          </AppText>
        </>
      )}
      <ExpandableRows
        items={errors}
        totalCount={errorCount}
        initialCount={3}
        renderItem={error => (
          <IssueRow issue={error} tone="danger" race={race} />
        )}
      />
    </Card>
  );
}
