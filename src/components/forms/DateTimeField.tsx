import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsNarrowScreen} from '../../hooks/device/useIsNarrowScreen';
import {getPlatform} from '../../platform/appPlatform';
import {formatInstant} from '../../services/timeFormat';
import {
  convertToInstant,
  convertToLocalDateTime,
  type LocalDateTime,
} from '../../utils/localDateTime';
import {IconButton} from '../buttons/IconButton';
import {CloseGlyph} from '../icons/glyphs';
import {DateTimePrompt} from './DateTimePrompt';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {SelectButton} from './SelectButton';

/** The pickers run in UTC, which has no daylight-saving gaps, so they accept any wall-clock time. */
const PICKER_OFFSET = '+00:00';
const MODES = ['date', 'time'] as const;
const ICONS_BY_MODE = {date: Calendar, time: Clock};

interface DateTimeFieldProps extends FieldFrameProps {
  label: string;
  value: LocalDateTime | null;
  /** Where the pickers start while `value` is null. Defaults to the current time. */
  suggestedValue?: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
  /** Adds a button that empties an optional field. */
  onClear?: () => void;
}

export function DateTimeField({
  value,
  suggestedValue,
  onChange,
  onClear,
  ...frameProps
}: DateTimeFieldProps): ReactNode {
  const {t} = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const [openMode, setOpenMode] = useState<(typeof MODES)[number]>();
  const pickerValue =
    value ??
    suggestedValue ??
    convertToLocalDateTime(getPlatform().clock.getTimeMs());
  const pickerInstant = convertToInstant(pickerValue, PICKER_OFFSET);

  function confirmValue(date: Date): void {
    setOpenMode(undefined);
    onChange(convertToLocalDateTime(date, PICKER_OFFSET));
  }

  return (
    <FieldFrame {...frameProps}>
      <View className="flex-row flex-wrap items-center gap-2">
        {MODES.map(mode => (
          <SelectButton
            key={mode}
            label={`${frameProps.label}, ${t(`form.${mode}`)}`}
            value={
              value
                ? formatInstant(pickerInstant, mode, PICKER_OFFSET)
                : undefined
            }
            placeholder={t(`form.${mode}`)}
            icon={isNarrowScreen ? null : ICONS_BY_MODE[mode]}
            hasError={frameProps.errorMessage !== undefined}
            onPress={() => setOpenMode(mode)}
            className="grow"
          />
        ))}
        {onClear && value !== null && (
          <IconButton
            icon={CloseGlyph}
            label={`${t('common.clear')}: ${frameProps.label}`}
            variant="plain"
            onPress={onClear}
          />
        )}
      </View>
      {MODES.map(mode => (
        <DateTimePrompt
          key={mode}
          isOpen={openMode === mode}
          title={frameProps.label}
          mode={mode}
          value={new Date(pickerInstant)}
          onConfirm={confirmValue}
          onClose={() => setOpenMode(undefined)}
        />
      ))}
    </FieldFrame>
  );
}
