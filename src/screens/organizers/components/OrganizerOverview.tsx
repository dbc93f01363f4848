import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SegmentedControl} from '../../../components/buttons/SegmentedControl';
import {PostCard, PostCardSkeleton} from '../../../components/feed/PostCard';
import {EmptyState} from '../../../components/feedback/EmptyState';
import type {IconComponent} from '../../../components/icons/Icon';
import {CardSeparator, QueryList} from '../../../components/layout/QueryList';
import {NewsCard, NewsCardSkeleton} from '../../../components/news/NewsCard';
import {RaceCard, RaceCardSkeleton} from '../../../components/races/RaceCard';
import type {Organizer} from '../../../services/api/generated';
import {
  ACTIVITY_TABS,
  useOrganizerActivity,
  type ActivityRow,
  type ActivityTab,
} from '../useOrganizerActivity';
import {OrganizerCover} from './OrganizerCover';
import {OrganizerProfile} from './OrganizerProfile';
import {OrganizerTopBar} from './OrganizerTopBar';

/** The scroll offset at which the profile reaches the top bar. */
const OPAQUE_BAR_SCROLL_OFFSET = 136;

const TAB_PLACEHOLDERS: Record<
  ActivityTab,
  {icon: IconComponent; skeleton: ReactElement}
> = {
  races: {icon: Flag, skeleton: <RaceCardSkeleton count={2} />},
  posts: {icon: Messages2, skeleton: <PostCardSkeleton />},
  news: {icon: DocumentText, skeleton: <NewsCardSkeleton count={2} />},
};

function ActivityCard({row}: {row: ActivityRow}): ReactNode {
  const {t} = useTranslation();
  switch (row.tab) {
    case 'races': {
      const site = row.record.releaseSiteName;
      return (
        <RaceCard
          race={row.record}
          subtitle={site ? t('organizers.releasedFrom', {site}) : undefined}
        />
      );
    }
    case 'posts':
      return <PostCard post={row.record} />;
    case 'news':
      return <NewsCard item={row.record} isSourceHidden />;
  }
}

interface OrganizerOverviewProps {
  organizer: Organizer;
  onRefresh: () => Promise<unknown>;
}

export function OrganizerOverview({
  organizer,
  onRefresh,
}: OrganizerOverviewProps): ReactNode {
  const {t} = useTranslation();
  const [tab, setTab] = useState<ActivityTab>('races');
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  const {query, rows} = useOrganizerActivity(organizer.id, tab);
  const {icon, skeleton} = TAB_PLACEHOLDERS[tab];
  return (
    <View className="flex-1 bg-background">
      <OrganizerTopBar organizer={organizer} isOpaque={isBarOpaque} />
      <QueryList
        query={query}
        items={rows}
        keyExtractor={row => row.record.id}
        getItemType={row => row.tab}
        renderItem={({item}) => <ActivityCard row={item} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <OrganizerCover>
            <OrganizerProfile organizer={organizer} />
            <SegmentedControl
              options={ACTIVITY_TABS.map(value => ({
                value,
                label: t(`organizers.tabs.${value}`),
              }))}
              value={tab}
              onChange={setTab}
            />
          </OrganizerCover>
        }
        skeleton={skeleton}
        emptyState={
          <EmptyState
            icon={icon}
            title={t(`organizers.emptyTabTitle.${tab}`)}
            message={t('organizers.emptyTabMessage')}
          />
        }
        onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
        onScroll={event =>
          setIsBarOpaque(
            event.nativeEvent.contentOffset.y > OPAQUE_BAR_SCROLL_OFFSET,
          )
        }
      />
    </View>
  );
}
