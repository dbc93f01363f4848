import {t} from 'i18next';

/** Translates one of China's provinces, which the API names in English. Any other region is returned unchanged. */
export function formatProvince(province: string): string {
  const names = new Map(Object.entries(t('provinces', {returnObjects: true})));
  return names.get(province) ?? province;
}

/** Returns "Tongzhou, Beijing" in the order of the user's language, or one name when the city is the province. */
export function formatCityAndProvince(city: string, province: string): string {
  const provinceName = formatProvince(province);
  return city === province || city === provinceName
    ? provinceName
    : t('organizers.cityAndProvince', {city, province: provinceName});
}
