import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {ProgressBar} from '../../../components/base/ProgressBar';
import {Button} from '../../../components/buttons/Button';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {ResultTableSkeleton} from '../../../components/results/ResultTableSkeleton';
import {FileHeading} from './FileHeading';
import type {StepProps} from './stepProps';

/** The upload's progress, or its failure with a retry. */
export function UploadStep({flow, selection}: StepProps): ReactNode {
  const {t} = useTranslation();
  const {uploadFraction} = flow;
  const status = t(
    uploadFraction < 1 ? 'imports.uploading' : 'imports.checking',
  );
  const progress = (
    <>
      <Card className="px-4 pb-3">
        <FileHeading
          name={selection.file.name}
          detail={`${Math.round(uploadFraction * 100)}%`}
        />
        <ProgressBar fraction={uploadFraction} label={status} />
        <AppText variant="label" color="textSecondary" className="mt-2.5">
          {status}
        </AppText>
      </Card>
      <ResultTableSkeleton />
    </>
  );
  return (
    <>
      <ScrollContent>
        <QueryFallback query={flow.previewQuery} skeleton={progress} />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t('common.cancel')}
          variant="outline"
          onPress={flow.clearFile}
        />
      </ScreenFooter>
    </>
  );
}
