import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SignInInvitation} from '../../components/account/SignInInvitation';
import {Button} from '../../components/buttons/Button';
import {SegmentedControl} from '../../components/buttons/SegmentedControl';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';
import {useIsSignedIn} from '../../hooks/account/useUserId';
import {usePendingActions} from '../../hooks/actionQueue/useQueuedActions';
import {useOpenCompose} from '../../hooks/feed/useOpenCompose';
import {FeedList, FEED_NAMES, type FeedName} from './components/FeedList';

export function FeedScreen(): ReactNode {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();
  const openCompose = useOpenCompose();
  const [feed, setFeed] = useState<FeedName>('all');
  const [newestActionId, setNewestActionId] = useState('');

  // A new post selects All and remounts the list, which brings the post into view.
  const queuedActionId = usePendingActions('savePost').at(-1)?.id;
  if (queuedActionId !== undefined && queuedActionId !== newestActionId) {
    setNewestActionId(queuedActionId);
    setFeed('all');
  }

  const composeButton = (
    <Button
      label={t('feed.compose')}
      accessibilityLabel={t('compose.title')}
      icon={Edit2}
      variant="primary"
      size="small"
      onPress={openCompose}
    />
  );
  return (
    <Screen
      header={<TabHeader title={t('tabs.Feed')} action={composeButton} />}>
      <SegmentedControl
        options={FEED_NAMES.map(value => ({
          value,
          label: t(`feed.tabs.${value}`),
        }))}
        value={feed}
        onChange={setFeed}
        className="mx-4 mb-2.5"
      />
      {feed === 'following' && !isSignedIn ? (
        <SignInInvitation
          title={t('feed.visitorTitle')}
          message={t('feed.visitorMessage')}
        />
      ) : (
        <FeedList key={feed + newestActionId} feed={feed} />
      )}
    </Screen>
  );
}
