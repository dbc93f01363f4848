import {t} from 'i18next';

/** Maps the English name by which the API knows each of China's provinces to its name in the user's language. */
export function getProvinceNames(): Map<string, string> {
  return new Map(Object.entries(t('provinces', {returnObjects: true})));
}

/** Translates one of China's provinces and returns any other region unchanged. */
export function formatProvince(province: string): string {
  return getProvinceNames().get(province) ?? province;
}

/** Returns "Tongzhou, Beijing" in the order of the user's language, or one name when the city is the province. */
export function formatCityAndProvince(city: string, province: string): string {
  const provinceName = formatProvince(province);
  return city === province || city === provinceName
    ? provinceName
    : t('organizers.cityAndProvince', {city, province: provinceName});
}
