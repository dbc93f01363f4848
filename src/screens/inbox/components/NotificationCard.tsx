import {useLinkTo} from '@react-navigation/native';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Badge} from '../../../components/base/Badge';
import {TouchableCard} from '../../../components/base/Card';
import type {Tone} from '../../../components/base/tones';
import {PigeonGlyph} from '../../../components/icons/glyphs';
import type {IconComponent} from '../../../components/icons/Icon';
import {IconCircle} from '../../../components/icons/IconCircle';
import type {InboxNotification} from '../../../services/api/generated';
import {convertToPushMessage} from '../../../services/pushMessages';
import {formatAge} from '../../../services/timeFormat';

const APPEARANCES: Record<
  InboxNotification['kind'],
  {icon: IconComponent; tone: Tone}
> = {
  basketed: {icon: Box, tone: 'accent'},
  postponed: {icon: Clock, tone: 'warning'},
  released: {icon: PigeonGlyph, tone: 'accent'},
  cancelled: {icon: CloseCircle, tone: 'danger'},
  arrived: {icon: Home2, tone: 'primary'},
  final: {icon: Cup, tone: 'positive'},
};

interface NotificationCardProps {
  notification: InboxNotification;
  nowMs: number;
}

export function NotificationCard({
  notification,
  nowMs,
}: NotificationCardProps): ReactNode {
  const {t} = useTranslation();
  const linkTo = useLinkTo();
  const {title, body, linkPath} = convertToPushMessage(notification);
  return (
    <TouchableCard
      className="flex-row items-start gap-3 p-3.5"
      onPress={() => linkTo(`/${linkPath}`)}>
      <IconCircle {...APPEARANCES[notification.kind]} size={44} />
      <View className="flex-1 gap-0.5">
        <AppText variant="headline">{title}</AppText>
        <AppText variant="label" color="textSecondary">
          {body}
        </AppText>
        <View className="flex-row items-center justify-between gap-2">
          <AppText
            variant="labelSmall"
            color={notification.isRead ? 'textSecondary' : 'textAccent'}>
            {formatAge(notification.createdAt, nowMs)}
          </AppText>
          {!notification.isRead && (
            <Badge label={t('inbox.unread')} tone="accent" />
          )}
        </View>
      </View>
    </TouchableCard>
  );
}
