import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import {useEffect, useState, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/base/AppText';
import {Button} from '../../components/buttons/Button';
import {FormTextField} from '../../components/forms/FormTextField';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {MapHeader} from '../../components/map/MapHeader';
import {MapPanel} from '../../components/map/MapPanel';
import {PositionFailureBanner} from '../../components/map/PositionFailureBanner';
import {useProfile} from '../../hooks/account/useProfile';
import {useCurrentPosition} from '../../hooks/device/useCurrentPosition';
import {useKeyboardHeight} from '../../hooks/device/useKeyboardHeight';
import {pointRequest} from '../../store/screenRequest';
import type {GeoPoint} from '../../utils/greatCircle';
import {getOverviewCamera} from '../../utils/mapProjection';
import type {ScreenProps} from '../screenProps';
import {PickerMap} from './components/PickerMap';
import {
  convertToFormValues,
  initialPointSchema,
  pointFormSchema,
  splitCoordinatePair,
} from './pointForm';

const POINT_ZOOM = 14;

/** Picks a point by a tap on the map, by the phone's position or by typed coordinates, which need no map tiles. */
export function PointPickerScreen({
  route,
}: ScreenProps<'PointPicker'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const keyboardHeight = useKeyboardHeight();
  const loft = useProfile()?.loft;
  const {purpose} = route.params;
  const initialPoint = initialPointSchema.safeParse(route.params).data;
  const [camera, setCamera] = useState(() =>
    initialPoint
      ? {center: initialPoint, zoom: POINT_ZOOM}
      : getOverviewCamera(loft),
  );
  const {requestPosition, isLocating, failure} = useCurrentPosition();
  const form = useForm({
    resolver: zodResolver(pointFormSchema),
    defaultValues: convertToFormValues(initialPoint),
  });
  const {isDirty} = form.formState;
  const point = pointFormSchema.safeParse(
    useWatch({control: form.control}),
  ).data;

  useEffect(() => () => pointRequest.settleRequest(undefined), []);

  function selectPoint(selectedPoint: GeoPoint): void {
    form.reset(convertToFormValues(selectedPoint));
  }

  async function selectCurrentPosition(): Promise<void> {
    const position = await requestPosition();
    if (position) {
      selectPoint(position);
      setCamera({center: position, zoom: POINT_ZOOM});
    }
  }

  function showTypedPoint(): void {
    if (point && isDirty) {
      form.reset(splitCoordinatePair(form.getValues()));
      setCamera({center: point, zoom: POINT_ZOOM});
    }
  }

  const confirmPoint = form.handleSubmit(confirmedPoint => {
    pointRequest.settleRequest(confirmedPoint);
    navigation.goBack();
  });

  return (
    <View
      className="flex-1 bg-surfaceSheet"
      style={{paddingBottom: keyboardHeight}}>
      <PickerMap
        purpose={purpose}
        camera={camera}
        point={point}
        onSelect={selectPoint}
      />
      <MapHeader title={t(`pointPicker.purpose.${purpose}`)} />
      <MapPanel>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2.5 px-4 pb-1 pt-5">
          <AppText color="textSecondary">
            {t(
              purpose === 'myLoft'
                ? 'pointPicker.loftInstruction'
                : 'pointPicker.instruction',
            )}
          </AppText>
          <View className="flex-row gap-2">
            {(['lat', 'lng'] as const).map(axis => (
              <FormTextField
                key={axis}
                control={form.control}
                name={axis}
                label={t(`pointPicker.axes.${axis}`)}
                placeholder={t(`pointPicker.examples.${axis}`)}
                autoCapitalize="characters"
                autoCorrect={false}
                keyboardType="numbers-and-punctuation"
                onBlur={showTypedPoint}
                className="flex-1"
              />
            ))}
          </View>
          <PositionFailureBanner failure={failure} />
          <Button
            label={t('pointPicker.useMyPosition')}
            icon={Gps}
            variant="outline"
            size="medium"
            isLoading={isLocating}
            onPress={() => void selectCurrentPosition()}
          />
        </ScrollView>
        <ScreenFooter hasDivider={false}>
          <Button
            label={t('pointPicker.confirm')}
            onPress={() => void confirmPoint()}
          />
        </ScreenFooter>
      </MapPanel>
    </View>
  );
}
