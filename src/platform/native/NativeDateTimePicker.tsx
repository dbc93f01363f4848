import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import type {DateTimePickerProps} from '../views';

export function InlineDateTimePicker({
  mode,
  value,
  language,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display="spinner"
      locale={language}
      timeZoneName="UTC"
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Opens the dialog once. The library's own component resets it whenever a handler's identity changes. */
export function DialogDateTimePicker({
  mode,
  value,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const timeMs = value.getTime();
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(timeMs),
      is24Hour: true,
      timeZoneName: 'UTC',
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, timeMs]);
  return null;
}
