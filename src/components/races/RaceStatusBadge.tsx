import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RaceStatus} from '../../services/api/generated';
import {Badge} from '../base/Badge';
import type {Tone} from '../base/tones';

const TONES_BY_STATUS: Record<RaceStatus, Tone> = {
  draft: 'warning',
  upcoming: 'accent',
  live: 'primary',
  finished: 'neutral',
  cancelled: 'danger',
};

interface RaceStatusBadgeProps {
  status: RaceStatus;
  /** Defaults to the name of `status`. */
  label?: string;
}

export function RaceStatusBadge({
  status,
  label,
}: RaceStatusBadgeProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Badge
      label={label ?? t(`raceStatus.${status}`)}
      tone={TONES_BY_STATUS[status]}
      hasDot={status === 'live'}
    />
  );
}
