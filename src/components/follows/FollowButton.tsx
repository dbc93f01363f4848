import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFollow} from '../../hooks/follows/useFollow';
import type {FollowTarget} from '../../store/actions/followActions';
import {Button} from '../buttons/Button';
import {CheckGlyph, PlusGlyph} from '../icons/glyphs';

export function FollowButton({
  target,
  className,
}: {
  target: FollowTarget;
  className?: string;
}): ReactNode {
  const {t} = useTranslation();
  const {isFollowing, toggleFollow} = useFollow(target);
  return (
    <Button
      label={t(isFollowing ? 'follow.following' : 'follow.follow')}
      icon={isFollowing ? CheckGlyph : PlusGlyph}
      variant={isFollowing ? 'selected' : 'outline'}
      size="medium"
      onPress={toggleFollow}
      className={className}
    />
  );
}
