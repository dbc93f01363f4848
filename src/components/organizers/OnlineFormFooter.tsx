import type {ReactNode} from 'react';
import {useIsOnline} from '../../hooks/device/useIsOnline';
import {Button} from '../buttons/Button';
import {Banner} from '../feedback/Banner';
import {ScreenFooter} from '../layout/ScreenFooter';
import {ConnectionRequiredBanner} from './ConnectionRequiredBanner';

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
  const isOnline = useIsOnline();
  return (
    <ScreenFooter>
      {isOnline && <Banner tone="danger" message={errorMessage} />}
      <ConnectionRequiredBanner />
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
