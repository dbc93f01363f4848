import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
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
    <View className="flex-row items-center gap-3.5 px-1">
      <View>
        <OrganizerLogo
          name={organizer.name}
          logo={organizer.logoUrl}
          size={56}
        />
        {organizer.status === 'approved' && (
          <View
            accessible
            role="img"
            aria-label={t('organizers.approved')}
            className="absolute -bottom-1 -right-1.5 rounded-full bg-surfaceRaised p-0.5">
            <Icon icon={Verify} variant="Bold" size={18} color="secondary" />
          </View>
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <AppText role="heading" variant="titleMedium">
          {organizer.name}
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t(`organizers.types.${organizer.type}`)} ·{' '}
          <AppText
            variant="labelStrong"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatCount(followerCount)}
          </AppText>{' '}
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
