import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/device/useIsOnline';
import {Button} from '../buttons/Button';
import {Banner} from '../feedback/Banner';
import {OfflineGlyph} from '../icons/glyphs';
import {ScreenFooter} from '../layout/ScreenFooter';

interface OnlineFormFooterProps {
  submitLabel: string;
  errorMessage: string | undefined;
  isSubmitting: boolean;
  onSubmit: () => void;
  /** Shown above the button. */
  children?: ReactNode;
}

/** The submit button of a form that cannot be queued. Offline it is disabled and says why. */
export function OnlineFormFooter({
  submitLabel,
  errorMessage,
  isSubmitting,
  onSubmit,
  children,
}: OnlineFormFooterProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScreenFooter>
      {isOnline ? (
        <Banner tone="danger" message={errorMessage} />
      ) : (
        <Banner icon={OfflineGlyph} message={t('offline.needsConnection')} />
      )}
      {children}
      <Button
        label={submitLabel}
        isDisabled={!isOnline}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </ScreenFooter>
  );
}
