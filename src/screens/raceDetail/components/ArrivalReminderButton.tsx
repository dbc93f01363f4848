import NotificationBing from 'iconsax-react-nativejs/dist/esm/NotificationBing';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {CheckGlyph} from '../../../components/icons/glyphs';
import {useCurrentTimeMs} from '../../../hooks/device/useCurrentTimeMs';
import {getPlatform} from '../../../platform/appPlatform';
import type {Race} from '../../../services/api/generated';
import {formatInstant} from '../../../services/timeFormat';
import {showErrorToast, showToast} from '../../../services/toast';
import {
  cancelReminder,
  scheduleReminder,
  useArrivalReminderStore,
} from '../../../store/arrivalReminderStore';
import {getRaceOffset} from '../../../utils/raceOffset';

interface ArrivalReminderButtonProps {
  race: Race;
  /** The earliest estimated arrival. Nothing is rendered once it has passed. */
  arrivalAt: string;
}

/** Toggles a scheduled local notification, which fires even when the app is closed. */
export function ArrivalReminderButton({
  race,
  arrivalAt,
}: ArrivalReminderButtonProps): ReactNode {
  const {t} = useTranslation();
  const nowMs = useCurrentTimeMs();
  const reminder = useArrivalReminderStore(state =>
    state.reminders.find(({raceId}) => raceId === race.id),
  );
  const reminderAt = reminder?.arrivalAt ?? arrivalAt;
  if (Date.parse(reminderAt) <= nowMs) {
    return null;
  }

  async function toggleReminder(): Promise<void> {
    const {notifications, permissions} = getPlatform();
    if (reminder) {
      await cancelReminder(race.id);
    } else if (await notifications.requestPermission()) {
      await scheduleReminder(race, arrivalAt);
    } else {
      showToast({
        message: t('reminder.permissionDenied'),
        tone: 'error',
        action: {
          label: t('common.settings'),
          onPress: () => void permissions.openSettings(),
        },
      });
    }
  }

  return (
    <Button
      label={t(reminder ? 'reminder.scheduled' : 'reminder.schedule', {
        time: formatInstant(
          reminderAt,
          'time',
          getRaceOffset(race, reminderAt),
        ),
      })}
      icon={reminder ? CheckGlyph : NotificationBing}
      variant={reminder ? 'selected' : 'outline'}
      size="small"
      className="grow"
      onPress={() => void toggleReminder().catch(showErrorToast)}
    />
  );
}
