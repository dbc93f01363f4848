import type {ReactNode} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/base/Card';
import {FilterChip} from '../../../components/buttons/FilterChip';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {FormTextField} from '../../../components/forms/FormTextField';
import {PhotoField} from '../../../components/forms/PhotoField';
import {OrganizerLogo} from '../../../components/organizers/OrganizerLogo';
import {zOrganizerType} from '../../../services/api/generated/zod.gen';
import type {OrganizerFormControl} from '../organizerForm';

export function AboutFields({
  control,
}: {
  control: OrganizerFormControl;
}): ReactNode {
  const {t} = useTranslation();
  const name = useWatch({control, name: 'name'});
  return (
    <Card className="gap-3 p-4">
      <Controller
        control={control}
        name="logo"
        render={({field}) => (
          <PhotoField
            label={t('organizerForm.logo')}
            value={field.value}
            onChange={field.onChange}
            preview={<OrganizerLogo name={name} logo={field.value} size={64} />}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('organizerForm.name')}
        autoCapitalize="words"
      />
      <FieldFrame label={t('organizerForm.type')}>
        <Controller
          control={control}
          name="type"
          render={({field}) => (
            <View role="radiogroup" className="flex-row flex-wrap gap-2">
              {zOrganizerType.options.map(type => (
                <FilterChip
                  key={type}
                  label={t(`organizers.types.${type}`)}
                  isSelected={type === field.value}
                  onPress={() => field.onChange(type)}
                />
              ))}
            </View>
          )}
        />
      </FieldFrame>
      <FormTextField
        control={control}
        name="intro"
        label={t('organizerForm.intro')}
        placeholder={t('organizerForm.introPlaceholder')}
        hint={t('form.optional')}
        multiline
      />
    </Card>
  );
}
