import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {NewsSummary} from '../../services/api/generated';
import {formatDay} from '../../services/timeFormat';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {Card, TouchableCard} from '../base/Card';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {NewsCover} from './NewsCover';
import {formatNewsSource} from './newsSource';

interface NewsCardProps {
  item: NewsSummary;
  /** For a list whose items all have one source. */
  isSourceHidden?: boolean;
  /** Defaults to opening the article. */
  onPress?: () => void;
}

export function NewsCard({
  item,
  isSourceHidden,
  onPress,
}: NewsCardProps): ReactNode {
  const navigation = useNavigation();
  // A push keeps the current article in the history when one links to another.
  const openArticle = (): void =>
    navigation.dispatch(StackActions.push('NewsDetail', {newsId: item.id}));
  return (
    <TouchableCard
      className="flex-row items-center gap-3 p-2 pr-3"
      onPress={onPress ?? openArticle}>
      <NewsCover cover={item.coverUrl} />
      <View className="flex-1 gap-1">
        <AppText variant="headline" numberOfLines={4}>
          {item.title}
        </AppText>
        <View className="flex-row flex-wrap gap-x-2">
          {!isSourceHidden && (
            <AppText
              variant="labelSmall"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              color="textAccent"
              numberOfLines={1}
              className="shrink">
              {formatNewsSource(item)}
            </AppText>
          )}
          <AppText
            variant="labelSmall"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            color="textSecondary">
            {formatDay(item.publishedAt)}
          </AppText>
        </View>
      </View>
    </TouchableCard>
  );
}

export function NewsCardSkeleton({count = 5}: {count?: number}): ReactNode {
  return (
    <Skeleton count={count}>
      <Card className="flex-row items-center gap-3 p-2 pr-4">
        <SkeletonBlock className="h-[88px] w-[104px] rounded-medium" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-4 w-full rounded-full" />
          <SkeletonBlock className="h-4 w-3/5 rounded-full" />
          <SkeletonBlock className="h-3 w-2/5 rounded-full" />
        </View>
      </Card>
    </Skeleton>
  );
}
