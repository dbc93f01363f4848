import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePickPoint, type PointPurpose} from '../../hooks/forms/usePickPoint';
import {formatPoint} from '../../utils/coordinates';
import type {GeoPoint} from '../../utils/greatCircle';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {SelectButton} from './SelectButton';

interface PointFieldProps extends Omit<FieldFrameProps, 'label'> {
  purpose: PointPurpose;
  value: GeoPoint | null;
  onChange: (point: GeoPoint) => void;
}

export function PointField({
  purpose,
  value,
  onChange,
  ...frameProps
}: PointFieldProps): ReactNode {
  const {t} = useTranslation();
  const pickPoint = usePickPoint();
  const label = t(`pointPicker.purpose.${purpose}`);

  async function choosePoint(): Promise<void> {
    const point = await pickPoint(purpose, value);
    if (point) {
      onChange(point);
    }
  }

  return (
    <FieldFrame label={label} {...frameProps}>
      <SelectButton
        label={label}
        value={value ? formatPoint(value) : undefined}
        placeholder={t('pointPicker.choose')}
        icon={Location}
        hasError={frameProps.errorMessage !== undefined}
        onPress={() => void choosePoint()}
      />
    </FieldFrame>
  );
}
