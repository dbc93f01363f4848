import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import type {ImportProblem} from '../../../services/api/generated';
import {EncodingButton} from './EncodingButton';
import {FormatSample} from './FormatSample';
import {RefusalCard, RefusalIntro} from './Refusal';
import type {StepProps} from './stepProps';

/** Announces the refusal in a sheet. Once that is closed, the errors stay on the screen above the format sample. */
export function RefusalStep({
  race,
  target,
  flow,
  selection,
  problem,
}: StepProps & {problem: ImportProblem}): ReactNode {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  const card = (
    <RefusalCard problem={problem} fileName={selection.file.name} race={race} />
  );
  const pickButton = (
    <Button
      label={t('imports.chooseAnotherFile')}
      icon={DocumentUpload}
      onPress={() => {
        setIsSheetOpen(false);
        void flow.pickFile();
      }}
    />
  );
  return (
    <>
      <ScrollContent>
        {!isSheetOpen && card}
        <FormatSample race={race} target={target} />
        <EncodingButton flow={flow} selection={selection} />
      </ScrollContent>
      {!isSheetOpen && <ScreenFooter>{pickButton}</ScreenFooter>}
      <ModalSheet
        tone="danger"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <RefusalIntro problem={problem} />
        {card}
        {pickButton}
        <Button
          label={t('common.close')}
          variant="outline"
          size="medium"
          onPress={() => setIsSheetOpen(false)}
        />
      </ModalSheet>
    </>
  );
}
