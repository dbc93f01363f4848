import {clsx} from 'clsx';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {
  CheckGlyph,
  CloseGlyph,
  PigeonGlyph,
} from '../../../components/icons/glyphs';
import {Icon, type IconComponent} from '../../../components/icons/Icon';
import type {RaceStatus} from '../../../services/api/generated';

const STEP_ICONS: Record<RaceStatus, IconComponent> = {
  draft: Edit2,
  upcoming: Calendar,
  live: PigeonGlyph,
  finished: Flag,
  cancelled: CloseGlyph,
};
const STEPS: RaceStatus[] = ['draft', 'upcoming', 'live', 'finished'];
const CANCELLED_STEPS: RaceStatus[] = ['draft', 'upcoming', 'cancelled'];
const MARKER_CLASS_NAME = 'h-8 w-8 items-center justify-center rounded-full';

function CompletedMarker(): ReactNode {
  return (
    <View className={clsx(MARKER_CLASS_NAME, 'bg-action')}>
      <Icon icon={CheckGlyph} size={17} color="onAction" />
    </View>
  );
}

function CurrentMarker({step}: {step: RaceStatus}): ReactNode {
  const isCancelled = step === 'cancelled';
  const fillClassName = isCancelled ? 'bg-danger' : 'bg-primary';
  return (
    <View className="p-[5px]">
      <View
        className={clsx(
          'absolute inset-0 rounded-full opacity-40',
          fillClassName,
        )}
      />
      <View className={clsx(MARKER_CLASS_NAME, fillClassName)}>
        <Icon
          icon={STEP_ICONS[step]}
          variant="Bold"
          size={18}
          color={isCancelled ? 'onDanger' : 'onPrimary'}
        />
      </View>
    </View>
  );
}

function FutureMarker({step}: {step: RaceStatus}): ReactNode {
  return (
    <View
      className={clsx(
        MARKER_CLASS_NAME,
        'border border-borderControl bg-surfaceRaised',
      )}>
      <Icon icon={STEP_ICONS[step]} size={16} color="textSecondary" />
    </View>
  );
}

function Connector({
  isVisible,
  isCompleted,
}: {
  isVisible: boolean;
  isCompleted: boolean;
}): ReactNode {
  const fillClassName = isCompleted ? 'bg-action' : 'bg-divider';
  return (
    <View
      className={clsx(
        'h-[3px] flex-1',
        fillClassName,
        !isVisible && 'opacity-0',
      )}
    />
  );
}

export function StatusStepper({status}: {status: RaceStatus}): ReactNode {
  const {t} = useTranslation();
  const steps = status === 'cancelled' ? CANCELLED_STEPS : STEPS;
  const currentIndex = steps.indexOf(status);
  return (
    <View
      accessible
      role="img"
      aria-label={t('console.currentStatus', {
        status: t(`raceStatus.${status}`),
      })}
      className="-mx-2 flex-row">
      {steps.map((step, index) => (
        <View key={step} className="flex-1 gap-0.5">
          <View className="h-[42px] flex-row items-center">
            <Connector
              isVisible={index > 0}
              isCompleted={index <= currentIndex}
            />
            {index < currentIndex && <CompletedMarker />}
            {index === currentIndex && <CurrentMarker step={step} />}
            {index > currentIndex && <FutureMarker step={step} />}
            <Connector
              isVisible={index < steps.length - 1}
              isCompleted={index < currentIndex}
            />
          </View>
          <View className="-mx-2">
            <AppText
              variant={step === status ? 'labelStrong' : 'label'}
              color={step === status ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              className="text-center">
              {t(`raceStatus.${step}`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
