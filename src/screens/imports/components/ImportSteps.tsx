import type {ReactNode} from 'react';
import {useImport, type ImportTarget} from '../../../hooks/imports/useImport';
import type {Race} from '../../../services/api/generated';
import {getImportProblem} from '../../../services/api/importProblem';
import {EncodingStep} from './EncodingStep';
import {PickStep} from './PickStep';
import {PreviewStep} from './PreviewStep';
import {RefusalStep} from './RefusalStep';
import {UploadStep} from './UploadStep';

export function ImportSteps({
  race,
  target,
}: {
  race: Race;
  target: ImportTarget;
}): ReactNode {
  const flow = useImport(race, target);
  const {selection, previewQuery} = flow;
  if (!selection) {
    return (
      <PickStep
        race={race}
        target={target}
        onPick={() => void flow.pickFile()}
      />
    );
  }
  const stepProps = {race, target, flow, selection};
  if (previewQuery.isFetching) {
    return <UploadStep {...stepProps} />;
  }
  const problem = getImportProblem(previewQuery.error);
  if (problem?.code === 'invalidEncoding') {
    return <EncodingStep {...stepProps} />;
  }
  if (problem) {
    return <RefusalStep {...stepProps} problem={problem} />;
  }
  return previewQuery.isSuccess ? (
    <PreviewStep {...stepProps} report={previewQuery.data} />
  ) : (
    <UploadStep {...stepProps} />
  );
}
