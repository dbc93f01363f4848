import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getPlatform} from '../../platform/appPlatform';
import type {DateTimePickerProps} from '../../platform/views';
import {getLanguage} from '../../services/translations';
import {Card} from '../base/Card';
import {Button} from '../buttons/Button';
import {ModalSheet} from '../sheets/ModalSheet';

interface DateTimePromptProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value'
> {
  isOpen: boolean;
  title: string;
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

function InlinePicker({
  mode,
  value,
  onConfirm,
  onClose,
}: DateTimePromptProps): ReactNode {
  const {t} = useTranslation();
  const {DateTimePicker} = getPlatform();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <>
      <Card className="items-center p-2">
        <DateTimePicker
          mode={mode}
          value={selectedValue}
          language={getLanguage()}
          onChange={setSelectedValue}
          onDismiss={onClose}
        />
      </Card>
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(selectedValue)}
      />
    </>
  );
}

/** The system's date or time picker: its own dialog on Android, and in a bottom sheet on iOS. */
export function DateTimePrompt(props: DateTimePromptProps): ReactNode {
  const {isOpen, title, mode, value, onConfirm, onClose} = props;
  const {DateTimePicker, dateTimePickerPresentation} = getPlatform();
  if (dateTimePickerPresentation === 'dialog') {
    return (
      isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          language={getLanguage()}
          onChange={onConfirm}
          onDismiss={onClose}
        />
      )
    );
  }
  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={title}>
      <InlinePicker {...props} />
    </ModalSheet>
  );
}
