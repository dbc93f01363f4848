import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {IconCircle} from '../../../components/icons/IconCircle';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {ConnectionRequiredBanner} from '../../../components/organizers/ConnectionRequiredBanner';
import {useIsOnline} from '../../../hooks/device/useIsOnline';
import {FormatSample} from './FormatSample';
import {StepIntro} from './StepIntro';
import type {StepProps} from './stepProps';

export function PickStep({
  race,
  target,
  onPick,
}: Pick<StepProps, 'race' | 'target'> & {onPick: () => void}): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <ScrollContent>
        <StepIntro
          icon={<IconCircle icon={DocumentUpload} tone="primary" size={64} />}
          title={t('imports.pickTitle')}
          message={t('imports.pickMessage')}
        />
        <FormatSample race={race} target={target} />
      </ScrollContent>
      <ScreenFooter>
        <ConnectionRequiredBanner />
        <Button
          label={t('imports.chooseFile')}
          icon={DocumentUpload}
          isDisabled={!isOnline}
          onPress={onPick}
        />
      </ScreenFooter>
    </>
  );
}
