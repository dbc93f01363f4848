import {useNavigation} from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import MessageAdd1 from 'iconsax-react-nativejs/dist/esm/MessageAdd1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {TouchableCard} from '../../../components/base/Card';
import {ShortcutButton} from '../../../components/buttons/ShortcutButton';
import {RowSkeleton} from '../../../components/feedback/Skeleton';
import {ChevronRightGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {OrganizerLogo} from '../../../components/organizers/OrganizerLogo';
import {useOrganizer} from '../../../hooks/organizers/useOrganizer';
import type {Organizer} from '../../../services/api/generated';
import {formatCityAndProvince} from '../../../services/provinceNames';
import {formatCount} from '../../../utils/numberFormat';

function ProfileCard({organizer}: {organizer: Organizer}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, name, logoUrl, city, province, followerCount} = organizer;
  return (
    <TouchableCard
      className="flex-row items-center gap-3 p-4"
      onPress={() => navigation.navigate('OrganizerDetail', {organizerId: id})}>
      <OrganizerLogo name={name} logo={logoUrl} size={56} />
      <View className="flex-1">
        <AppText variant="titleSmall">{name}</AppText>
        <AppText variant="label" color="textSecondary">
          {formatCityAndProvince(city, province)}
        </AppText>
        <AppText variant="label" color="textAccent">
          {t('console.followerCount', {
            count: followerCount,
            total: formatCount(followerCount),
          })}
        </AppText>
      </View>
      <Icon icon={ChevronRightGlyph} size={18} color="textSecondary" />
    </TouchableCard>
  );
}

export function OrganizerSummary({
  organizerId,
}: {
  organizerId: string;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: organizer, isLoading} = useOrganizer(organizerId);
  return (
    <View className="gap-4 pb-4">
      {isLoading && <RowSkeleton count={1} />}
      {organizer && <ProfileCard organizer={organizer} />}
      <View className="flex-row">
        <ShortcutButton
          icon={Edit2}
          label={t('me.editProfile')}
          onPress={() => navigation.navigate('OrganizerProfileForm')}
        />
        <ShortcutButton
          icon={DocumentText}
          label={t('console.news')}
          onPress={() => navigation.navigate('ConsoleNews')}
        />
        <ShortcutButton
          icon={MessageAdd1}
          label={t('console.newPost')}
          onPress={() => navigation.navigate('Compose')}
        />
      </View>
    </View>
  );
}
