import {useNavigation} from '@react-navigation/native';
import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCurrentTimeMs} from '../../hooks/device/useCurrentTimeMs';
import {useIsNarrowScreen} from '../../hooks/device/useIsNarrowScreen';
import {getPublisherName} from '../../hooks/feed/feedPost';
import type {Post} from '../../services/api/generated';
import {formatAge} from '../../services/timeFormat';
import {AppText} from '../base/AppText';
import {Badge} from '../base/Badge';
import {Touchable} from '../base/Touchable';
import {Avatar} from '../media/Avatar';
import {OrganizerLogo} from '../organizers/OrganizerLogo';

export function PostHeader({post}: {post: Post}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const isNarrowScreen = useIsNarrowScreen();
  const {author, organizer} = post;
  const badge = organizer && (
    <Badge label={t('me.roles.organizer')} tone="accent" icon={Verify} />
  );

  function openPublisher(): void {
    if (organizer) {
      navigation.navigate('OrganizerDetail', {organizerId: organizer.id});
    } else {
      navigation.navigate('UserProfile', {userId: author.id});
    }
  }

  return (
    <Touchable
      role="link"
      onPress={openPublisher}
      className="flex-row items-center gap-2.5">
      {organizer ? (
        <OrganizerLogo
          name={organizer.name}
          logo={organizer.logoUrl}
          size={44}
        />
      ) : (
        <Avatar name={author.displayName} photo={author.avatarUrl} />
      )}
      <View className="flex-1">
        <AppText variant="headline" numberOfLines={2}>
          {getPublisherName(post)}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="labelSmall" color="textSecondary">
            {formatAge(post.createdAt, nowMs)}
          </AppText>
          {isNarrowScreen && badge}
        </View>
      </View>
      {!isNarrowScreen && badge}
    </Touchable>
  );
}
