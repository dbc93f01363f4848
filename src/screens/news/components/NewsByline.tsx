import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppIcon} from '../../../components/artwork/AppIcon';
import {AppText} from '../../../components/base/AppText';
import {Card, TouchableCard} from '../../../components/base/Card';
import {ChevronRightGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {formatNewsSource} from '../../../components/news/newsSource';
import {OrganizerLogo} from '../../../components/organizers/OrganizerLogo';
import type {NewsItem} from '../../../services/api/generated';
import {formatDay} from '../../../services/timeFormat';
import {estimateReadingMinutes} from '../../../utils/articleText';

const LOGO_SIZE = 44;
const BYLINE_CLASS_NAME = 'flex-row items-center gap-3 p-2.5 pr-4';

export function NewsByline({item}: {item: NewsItem}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {organizerId} = item;
  const sourceName = formatNewsSource(item);
  const description = (
    <View className="flex-1">
      <AppText variant="bodyStrong" numberOfLines={2}>
        {sourceName}
      </AppText>
      <AppText variant="labelSmall" color="textSecondary">
        {formatDay(item.publishedAt)} ·{' '}
        {t('news.readingTime', {minutes: estimateReadingMinutes(item.body)})}
      </AppText>
    </View>
  );
  if (organizerId === null) {
    return (
      <Card className={BYLINE_CLASS_NAME}>
        <AppIcon size={LOGO_SIZE} />
        {description}
      </Card>
    );
  }
  return (
    <TouchableCard
      className={BYLINE_CLASS_NAME}
      onPress={() => navigation.navigate('OrganizerDetail', {organizerId})}>
      <OrganizerLogo
        name={sourceName}
        logo={item.organizerLogoUrl}
        size={LOGO_SIZE}
      />
      {description}
      <Icon icon={ChevronRightGlyph} size={18} color="textSecondary" />
    </TouchableCard>
  );
}
