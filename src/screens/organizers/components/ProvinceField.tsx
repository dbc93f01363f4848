import Global from 'iconsax-react-nativejs/dist/esm/Global';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {FilterChip} from '../../../components/buttons/FilterChip';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {SelectButton} from '../../../components/forms/SelectButton';
import {TextField} from '../../../components/forms/TextField';
import {ModalSheet} from '../../../components/sheets/ModalSheet';
import {getProvinceNames} from '../../../services/provinceNames';

interface ProvinceFieldProps {
  value: string;
  errorMessage: string | undefined;
  onChange: (province: string) => void;
}

/** Offers China's provinces in the user's language, or a text field for any other region. */
export function ProvinceField({
  value,
  errorMessage,
  onChange,
}: ProvinceFieldProps): ReactNode {
  const {t} = useTranslation();
  const provinceNames = getProvinceNames();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isOtherRegion, setIsOtherRegion] = useState(
    value !== '' && !provinceNames.has(value),
  );
  const label = t('organizerForm.province');
  const selectionErrorMessage = isOtherRegion ? undefined : errorMessage;

  function selectProvince(province: string): void {
    setIsSheetOpen(false);
    setIsOtherRegion(false);
    onChange(province);
  }

  function selectOtherRegion(): void {
    setIsSheetOpen(false);
    if (!isOtherRegion) {
      setIsOtherRegion(true);
      onChange('');
    }
  }

  return (
    <>
      <FieldFrame label={label} errorMessage={selectionErrorMessage}>
        <SelectButton
          label={label}
          value={
            isOtherRegion
              ? t('organizerForm.otherRegion')
              : provinceNames.get(value)
          }
          placeholder={t('organizerForm.chooseProvince')}
          hasError={selectionErrorMessage !== undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </FieldFrame>
      {isOtherRegion && (
        <TextField
          label={t('organizerForm.regionName')}
          value={value}
          onChangeText={onChange}
          errorMessage={errorMessage}
          autoCapitalize="words"
        />
      )}
      <ModalSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('organizerForm.provinceOrRegion')}>
        <View role="radiogroup" className="flex-row flex-wrap gap-1.5">
          {[...provinceNames].map(([province, name]) => (
            <View key={province} className="min-w-[22%] grow">
              <FilterChip
                label={name}
                isSelected={!isOtherRegion && province === value}
                onPress={() => selectProvince(province)}
              />
            </View>
          ))}
        </View>
        <Button
          label={t('organizerForm.otherRegion')}
          icon={Global}
          variant="outline"
          size="medium"
          onPress={selectOtherRegion}
        />
      </ModalSheet>
    </>
  );
}
