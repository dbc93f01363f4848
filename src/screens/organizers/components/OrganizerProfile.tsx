import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Banner} from '../../../components/feedback/Banner';
import {FollowButton} from '../../../components/follows/FollowButton';
import {Icon} from '../../../components/icons/Icon';
import {OrganizerLogo} from '../../../components/organizers/OrganizerLogo';
import {NavigateButton} from '../../../components/venueNavigation/NavigateButton';
import {useFollow} from '../../../hooks/follows/useFollow';
import {
  createOrganizerTarget,
  useFollowerCount,
} from '../../../hooks/organizers/useFollowerCount';
import type {Organizer} from '../../../services/api/generated';
import {formatCount} from '../../../utils/numberFormat';
import {VenueCard} from './VenueCard';

function OrganizerIdentity({organizer}: {organizer: Organizer}): ReactNode {
  const {t} = useTranslation();
  const followerCount = useFollowerCount(organizer);
  return (
    <View className="flex-row items-center gap-3 px-1">
      <OrganizerLogo name={organizer.name} logo={organizer.logoUrl} size={56} />
      <View className="flex-1 gap-0.5">
        <AppText role="heading" variant="titleMedium">
          {organizer.name}
          {organizer.status === 'approved' && (
            <View
              accessible
              role="img"
              aria-label={t('organizers.approved')}
              className="top-1 h-5 w-[26px] pl-1.5">
              <Icon icon={Verify} variant="Bold" size={20} color="secondary" />
            </View>
          )}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t(`organizers.types.${organizer.type}`)} ·{' '}
          <AppText variant="labelStrong">{formatCount(followerCount)}</AppText>
          {'\u00a0'}
          {t('organizers.followerUnit', {count: followerCount})}
        </AppText>
      </View>
    </View>
  );
}

export function OrganizerProfile({
  organizer,
}: {
  organizer: Organizer;
}): ReactNode {
  const {t} = useTranslation();
  const followTarget = createOrganizerTarget(organizer);
  const {isFollowing} = useFollow(followTarget);
  if (organizer.status === 'suspended') {
    return (
      <>
        <OrganizerIdentity organizer={organizer} />
        <Banner message={t('organizers.inactive')} />
        {isFollowing && <FollowButton target={followTarget} />}
      </>
    );
  }
  return (
    <>
      <OrganizerIdentity organizer={organizer} />
      {organizer.intro !== '' && (
        <AppText selectable className="px-1">
          {organizer.intro}
        </AppText>
      )}
      <NavigateButton
        venue={organizer}
        leading={<FollowButton target={followTarget} className="flex-1" />}
      />
      <VenueCard organizer={organizer} />
    </>
  );
}
