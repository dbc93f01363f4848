import {t} from 'i18next';
import type {Race} from '../../services/api/generated';

export function getRaceLineLabels(race: Race): {
  startLabel: string;
  endLabel: string;
} {
  return {
    startLabel: race.releaseSiteName ?? t('lines.release'),
    endLabel: t('lines.loft'),
  };
}
