import {useNavigation} from '@react-navigation/native';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {CardSegment} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Touchable} from '../../../components/base/Touchable';
import {OrganizerLogo} from '../../../components/organizers/OrganizerLogo';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import {useFollowerCount} from '../../../hooks/organizers/useFollowerCount';
import type {Organizer} from '../../../services/api/generated';
import {formatCount} from '../../../utils/numberFormat';

interface OrganizerListRowProps {
  organizer: Organizer;
  isFirst: boolean;
  isLast: boolean;
}

export function OrganizerListRow({
  organizer,
  isFirst,
  isLast,
}: OrganizerListRowProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const followerCount = useFollowerCount(organizer);
  const hasTwoColumns = !useIsNarrowScreen();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {!isFirst && <Divider className="ml-[74px] mr-4" />}
      <Touchable
        className="min-h-[74px] flex-row items-center gap-3 py-3 pl-3.5 pr-4"
        onPress={() =>
          navigation.navigate('OrganizerDetail', {organizerId: organizer.id})
        }>
        <OrganizerLogo name={organizer.name} logo={organizer.logoUrl} />
        <View
          className={clsx(
            'flex-1',
            hasTwoColumns && 'flex-row items-center gap-1',
          )}>
          <View className="shrink grow">
            <AppText variant="headline" numberOfLines={3}>
              {organizer.name}
            </AppText>
            <AppText variant="label" color="textSecondary" numberOfLines={2}>
              {t(`organizers.types.${organizer.type}`)} · {organizer.city}
            </AppText>
          </View>
          <View
            className={
              hasTwoColumns
                ? 'items-end'
                : 'flex-row flex-wrap items-baseline gap-x-1'
            }>
            <AppText variant="bodyStrong">{formatCount(followerCount)}</AppText>
            <AppText variant="labelSmall" color="textSecondary">
              {t('organizers.followerUnit', {count: followerCount})}
            </AppText>
          </View>
        </View>
      </Touchable>
    </CardSegment>
  );
}
