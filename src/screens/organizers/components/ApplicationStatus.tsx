import {StackActions, useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import type {Tone} from '../../../components/base/tones';
import {Button} from '../../../components/buttons/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import type {IconComponent} from '../../../components/icons/Icon';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {OrganizerLogo} from '../../../components/organizers/OrganizerLogo';
import {useApprovedOrganizerId} from '../../../hooks/account/useUserId';
import type {
  OrganizerStatus,
  OwnOrganizer,
} from '../../../services/api/generated';
import {formatCityAndProvince} from '../../../services/provinceNames';
import {OperatorContact} from '../../legal/components/OperatorContact';
import {StatusReason} from './StatusReason';

const STATUS_APPEARANCES: Record<
  OrganizerStatus,
  {icon: IconComponent; tone: Tone}
> = {
  pending: {icon: Clock, tone: 'accent'},
  approved: {icon: Verify, tone: 'primary'},
  rejected: {icon: CloseCircle, tone: 'warning'},
  suspended: {icon: Lock, tone: 'danger'},
};

interface ApplicationStatusProps {
  organizer: OwnOrganizer;
  onRefresh: () => Promise<unknown>;
  onEdit: () => void;
}

function ApplicationSummary({organizer}: {organizer: OwnOrganizer}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <OrganizerLogo name={organizer.name} logo={organizer.logoUrl} />
        <View className="flex-1">
          <AppText variant="headline">{organizer.name}</AppText>
          <AppText variant="label" color="textSecondary">
            {t(`organizers.types.${organizer.type}`)}
          </AppText>
        </View>
      </View>
      <Divider />
      <View>
        <AppText variant="bodyMedium">{organizer.addressText}</AppText>
        <AppText variant="label" color="textSecondary">
          {formatCityAndProvince(organizer.city, organizer.province)}
        </AppText>
      </View>
    </Card>
  );
}

export function ApplicationStatus({
  organizer,
  onRefresh,
  onEdit,
}: ApplicationStatusProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasConsole = useApprovedOrganizerId() !== undefined;
  const {status} = organizer;
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <EmptyState
          {...STATUS_APPEARANCES[status]}
          title={t(`organizerApplication.statusTitle.${status}`)}
          message={t(`organizerApplication.statusMessage.${status}`)}
        />
        <StatusReason reason={organizer.statusReason} />
        <ApplicationSummary organizer={organizer} />
        {status === 'suspended' && <OperatorContact />}
      </ScrollContent>
      {status !== 'suspended' && (
        <ScreenFooter>
          {status === 'pending' && (
            <Button
              label={t('organizerApplication.edit')}
              icon={Edit2}
              variant="outline"
              onPress={onEdit}
            />
          )}
          {status === 'rejected' && (
            <Button
              label={t('organizerApplication.editAndResend')}
              icon={Edit2}
              onPress={onEdit}
            />
          )}
          {status === 'approved' && (
            <Button
              label={t('organizerApplication.openConsole')}
              isLoading={!hasConsole}
              onPress={() =>
                navigation.dispatch(StackActions.replace('Console'))
              }
            />
          )}
        </ScreenFooter>
      )}
    </>
  );
}
