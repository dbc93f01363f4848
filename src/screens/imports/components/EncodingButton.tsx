import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {listEncodingOptions} from './encodingOptions';
import type {StepProps} from './stepProps';

/** Text can decode without an error in the wrong encoding; only the organizer can see that. A workbook has no encoding. */
export function EncodingButton({
  flow,
  selection,
}: Pick<StepProps, 'flow' | 'selection'>): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (/\.xlsx?$/i.test(selection.file.name)) {
    return null;
  }
  return (
    <>
      <Button
        label={t('imports.changeEncoding')}
        variant="plain"
        size="small"
        isDisabled={flow.saveMutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('imports.encodingTitle')}
        options={listEncodingOptions()}
        value={selection.encoding}
        onSelect={flow.setEncoding}
      />
    </>
  );
}
