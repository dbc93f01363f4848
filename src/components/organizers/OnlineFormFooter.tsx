import type {ReactNode} from 'react';
import type {FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/device/useIsOnline';
import {Button} from '../buttons/Button';
import {Banner} from '../feedback/Banner';
import {ScreenFooter} from '../layout/ScreenFooter';
import {ConnectionRequiredBanner} from './ConnectionRequiredBanner';

interface OnlineFormFooterProps {
  submitLabel: string;
  errors: FieldErrors;
  isSubmitting: boolean;
  onSubmit: () => void;
  /** Shown above the button. */
  children?: ReactNode;
}

/** The submit button of a form that cannot be queued. Offline it is disabled and says why. */
export function OnlineFormFooter({
  submitLabel,
  errors,
  isSubmitting,
  onSubmit,
  children,
}: OnlineFormFooterProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {root: rootError, ...fieldErrors} = errors;
  // An invalid field can be scrolled out of view, and a picker cannot take the focus.
  const errorMessage =
    Object.keys(fieldErrors).length > 0
      ? t('form.checkFields')
      : rootError?.message;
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
