import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {StatGroup} from '../../../components/base/StatGroup';
import {Button} from '../../../components/buttons/Button';
import {FollowButton} from '../../../components/follows/FollowButton';
import {Avatar} from '../../../components/media/Avatar';
import {useModeration} from '../../../hooks/moderation/useModeration';
import type {PublicProfile} from '../../../services/api/generated';
import {formatInstant} from '../../../services/timeFormat';
import {formatCount} from '../../../utils/numberFormat';

const COUNT_NAMES = ['postCount', 'followerCount', 'likeCount'] as const;

export interface ProfileProps {
  profile: PublicProfile;
  isOwnProfile: boolean;
  isBlocked: boolean;
}

function ProfileButton({
  profile,
  isOwnProfile,
  isBlocked,
}: ProfileProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {unblockUser} = useModeration();
  if (isOwnProfile) {
    return (
      <Button
        label={t('me.editProfile')}
        icon={Edit2}
        variant="outline"
        size="medium"
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  }
  if (isBlocked) {
    return (
      <Button
        label={t('moderation.unblock')}
        variant="outline"
        size="medium"
        onPress={() => unblockUser(profile)}
      />
    );
  }
  return (
    <FollowButton
      target={{
        targetType: 'user',
        targetId: profile.id,
        targetName: profile.displayName,
      }}
    />
  );
}

export function ProfileSummary(props: ProfileProps): ReactNode {
  const {t} = useTranslation();
  const {profile} = props;
  return (
    <Card className="mb-2.5 gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar
          name={profile.displayName}
          photo={profile.avatarUrl}
          size={72}
        />
        <View className="flex-1">
          <AppText role="heading" variant="titleMedium" numberOfLines={3}>
            {profile.displayName}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t('profile.joined', {
              date: formatInstant(profile.createdAt, 'yearMonth'),
            })}
          </AppText>
        </View>
      </View>
      <Divider />
      <StatGroup
        stats={COUNT_NAMES.map(name => ({
          label: t(`profile.counts.${name}`),
          value: formatCount(profile[name]),
        }))}
      />
      <ProfileButton {...props} />
    </Card>
  );
}
