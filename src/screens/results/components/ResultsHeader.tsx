import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/buttons/IconButton';
import {ChevronUpGlyph} from '../../../components/icons/glyphs';
import {StackHeader} from '../../../components/layout/StackHeader';
import {RaceStatusBadge} from '../../../components/races/RaceStatusBadge';
import type {Race} from '../../../services/api/generated';

interface ResultsHeaderProps {
  race: Race;
  /** Replaces the status with the scroll button, which would cover a row anywhere over the table. */
  isScrolled: boolean;
  onScrollToTop: () => void;
}

export function ResultsHeader({
  race,
  isScrolled,
  onScrollToTop,
}: ResultsHeaderProps): ReactNode {
  const {t} = useTranslation();
  const action = isScrolled ? (
    <IconButton
      icon={ChevronUpGlyph}
      label={t('results.scrollToTop')}
      variant="action"
      onPress={onScrollToTop}
    />
  ) : (
    <RaceStatusBadge status={race.status} />
  );
  return (
    <StackHeader
      title={t('results.title')}
      subtitle={race.name}
      action={action}
    />
  );
}
