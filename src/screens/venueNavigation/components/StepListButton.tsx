import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {createStrokeGlyph} from '../../../components/icons/glyphs';
import {IconCircle} from '../../../components/icons/IconCircle';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import {MANEUVER_GLYPHS} from '../../../components/venueNavigation/navigationGlyphs';
import {
  getUpcomingSteps,
  type Guidance,
} from '../../../store/venueNavigation/guidance';
import {formatRoadDistance} from '../../../store/venueNavigation/navigationText';

const ListGlyph = createStrokeGlyph(
  'M4 6h.5M9 6h11M4 12h.5M9 12h11M4 18h.5M9 18h11',
);

function StepList({guidance}: {guidance: Guidance}): ReactNode {
  const steps = getUpcomingSteps(guidance);
  return (
    <Card className="py-1">
      {steps.map((step, index) => {
        const previous = steps[index - 1] ?? guidance.position;
        return (
          <Fragment key={index}>
            {index > 0 && <Divider className="ml-16 mr-4" />}
            <View
              accessible
              className="min-h-14 flex-row items-center gap-3 px-3.5 py-2">
              <IconCircle
                icon={MANEUVER_GLYPHS[step.maneuver]}
                tone={index === 0 ? 'primary' : 'accent'}
              />
              <AppText variant="bodyMedium" className="flex-1">
                {step.instruction}
              </AppText>
              <AppText variant="label" color="textSecondary">
                {formatRoadDistance(step.offsetM - previous.offsetM)}
              </AppText>
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}

/** Opens the remaining maneuvers, each with its distance from the one before. */
export function StepListButton({guidance}: {guidance: Guidance}): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (getUpcomingSteps(guidance).length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={ListGlyph}
        label={t('navigation.directions')}
        variant="overlay"
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('navigation.directions')}>
        <StepList guidance={guidance} />
        <AppText
          variant="labelSmall"
          color="textSecondary"
          className="text-center">
          {t('navigation.attribution')}
        </AppText>
        <Button
          label={t('common.close')}
          variant="outline"
          size="medium"
          onPress={() => setIsOpen(false)}
        />
      </ModalSheet>
    </>
  );
}
