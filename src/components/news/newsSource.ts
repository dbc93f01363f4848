import {t} from 'i18next';
import type {NewsSummary} from '../../services/api/generated';

/** Returns the organizer's name, "Beginner guide" or "Loftline". */
export function formatNewsSource({kind, organizerName}: NewsSummary): string {
  return (
    organizerName ??
    t(kind === 'guide' ? 'news.sources.guide' : 'news.sources.platform')
  );
}
