import type {ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {FormTextField} from '../../../components/forms/FormTextField';
import {PointField} from '../../../components/forms/PointField';
import type {OrganizerFormControl} from '../organizerForm';
import {ProvinceField} from './ProvinceField';

export function VenueFields({
  control,
}: {
  control: OrganizerFormControl;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card className="gap-3 p-4">
      <AppText role="heading" variant="headline">
        {t('organizerForm.venue')}
      </AppText>
      <Controller
        control={control}
        name="province"
        render={({field, fieldState}) => (
          <ProvinceField
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('organizerForm.city')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="addressText"
        label={t('organizerForm.addressText')}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="point"
        render={({field, fieldState}) => (
          <PointField
            purpose="venue"
            value={field.value}
            onChange={field.onChange}
            hint={t('organizerForm.pointHint')}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
    </Card>
  );
}
