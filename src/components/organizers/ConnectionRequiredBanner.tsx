import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/device/useIsOnline';
import {Banner} from '../feedback/Banner';
import {OfflineGlyph} from '../icons/glyphs';

/** Explains why a write that cannot be queued is disabled. Nothing is rendered online. */
export function ConnectionRequiredBanner(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    !isOnline && (
      <Banner icon={OfflineGlyph} message={t('offline.needsConnection')} />
    )
  );
}
