import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useClaimActions} from '../../hooks/myRaces/useClaims';
import type {MyRace} from '../../services/api/generated';
import {Button} from '../buttons/Button';
import type {ButtonVariant} from '../buttons/buttonVariants';

interface ClaimAllButtonProps extends Pick<MyRace, 'race' | 'claimableCount'> {
  variant?: ButtonVariant;
  className?: string;
}

export function ClaimAllButton({
  race,
  claimableCount,
  variant,
  className,
}: ClaimAllButtonProps): ReactNode {
  const {t} = useTranslation();
  const {claimAllResults} = useClaimActions();
  return (
    <Button
      label={t('claims.claimCount', {count: claimableCount})}
      accessibilityLabel={t('claims.claimInRace', {
        count: claimableCount,
        raceName: race.name,
      })}
      variant={variant}
      size="small"
      className={className}
      onPress={() => claimAllResults(race)}
    />
  );
}
