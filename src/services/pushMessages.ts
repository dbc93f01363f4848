import {t} from 'i18next';
import type {LocalNotification} from '../platform/notifications';
import type {PushMessage} from '../platform/push';
import {formatCount} from '../utils/numberFormat';
import type {InboxNotification} from './api/generated';
import {formatPigeonLabels} from './pigeonLabels';
import {formatDayAndTime} from './timeFormat';

type MessageSource = Omit<InboxNotification, 'id' | 'isRead' | 'createdAt'>;

/** The other kinds open Race Detail. */
const LINK_SUFFIXES: Partial<Record<InboxNotification['kind'], string>> = {
  arrived: '/results?filter=mine',
  final: '/results',
};

export function getRaceChannel(): LocalNotification['channel'] {
  return {id: 'races', name: t('inbox.channelName')};
}

function formatDetail({
  kind,
  pigeonLabels,
  pigeonCount,
  bestRank,
  releaseAt,
  utcOffset,
}: MessageSource): string {
  switch (kind) {
    case 'basketed':
    case 'postponed':
      return t(`inbox.details.${kind}`, {
        time: formatDayAndTime(releaseAt, utcOffset),
      });
    case 'arrived':
      return t(
        pigeonCount === 1
          ? 'inbox.details.arrived'
          : 'inbox.details.arrivedMany',
        {
          rank: bestRank ?? '',
          names: formatPigeonLabels(pigeonLabels, pigeonCount),
        },
      );
    default:
      return t(`inbox.details.${kind}`);
  }
}

function formatTitle({kind, pigeonLabels, pigeonCount}: MessageSource): string {
  // Chinese has no singular plural form, so the title that names one pigeon is a key of its own.
  return (kind === 'basketed' || kind === 'arrived') && pigeonCount > 1
    ? t(`inbox.titles.${kind}Many`, {total: formatCount(pigeonCount)})
    : t(`inbox.titles.${kind}`, {
        name: formatPigeonLabels(pigeonLabels, pigeonCount),
      });
}

/** Returns the translated text and the link that the inbox and the system notification share. */
export function convertToPushMessage(notification: MessageSource): PushMessage {
  const {kind, raceId, raceName} = notification;
  return {
    title: formatTitle(notification),
    body: `${raceName}\n${formatDetail(notification)}`,
    linkPath: `races/${raceId}${LINK_SUFFIXES[kind] ?? ''}`,
  };
}
