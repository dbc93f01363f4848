import ProfileTick from 'iconsax-react-nativejs/dist/esm/ProfileTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/base/AppText';
import {Card} from '../../components/base/Card';
import {Button} from '../../components/buttons/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {CardSeparator, QueryList} from '../../components/layout/QueryList';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {Avatar} from '../../components/media/Avatar';
import {useBlockedUsers} from '../../hooks/moderation/useBlockedUsers';
import {useModeration} from '../../hooks/moderation/useModeration';
import type {UserSummary} from '../../services/api/generated';

function BlockedUserCard({user}: {user: UserSummary}): ReactNode {
  const {t} = useTranslation();
  const {unblockUser} = useModeration();
  return (
    <Card className="flex-row items-center gap-2.5 p-3">
      <Avatar name={user.displayName} photo={user.avatarUrl} />
      <AppText variant="headline" className="flex-1">
        {user.displayName}
      </AppText>
      <Button
        label={t('moderation.unblock')}
        accessibilityLabel={`${t('moderation.unblock')}: ${user.displayName}`}
        variant="outline"
        size="small"
        onPress={() => unblockUser(user)}
      />
    </Card>
  );
}

export function BlockedUsersScreen(): ReactNode {
  const {t} = useTranslation();
  const {blockedUsers, query} = useBlockedUsers();
  return (
    <Screen header={<StackHeader title={t('me.blockedUsers')} />}>
      <QueryList
        query={query}
        items={blockedUsers}
        keyExtractor={user => user.id}
        renderItem={({item}) => <BlockedUserCard user={item} />}
        ListHeaderComponent={
          blockedUsers.length > 0 ? (
            <AppText color="textSecondary" className="px-1 pb-3">
              {t('moderation.blockedHint')}
            </AppText>
          ) : null
        }
        ItemSeparatorComponent={CardSeparator}
        skeleton={<RowSkeleton count={3} />}
        emptyState={
          <EmptyState
            icon={ProfileTick}
            tone="positive"
            title={t('moderation.emptyTitle')}
            message={t('moderation.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
