/** China's province-level divisions by stored name, with their other spellings. */
const PROVINCE_ALIASES = {
  Anhui: ['安徽'],
  Beijing: ['北京'],
  Chongqing: ['重庆'],
  Fujian: ['福建'],
  Gansu: ['甘肃'],
  Guangdong: ['广东'],
  Guangxi: ['广西'],
  Guizhou: ['贵州'],
  Hainan: ['海南'],
  Hebei: ['河北'],
  Heilongjiang: ['黑龙江'],
  Henan: ['河南'],
  'Hong Kong': ['香港'],
  Hubei: ['湖北'],
  Hunan: ['湖南'],
  'Inner Mongolia': ['内蒙古', '内蒙', 'Nei Mongol', 'Neimenggu'],
  Jiangsu: ['江苏'],
  Jiangxi: ['江西'],
  Jilin: ['吉林'],
  Liaoning: ['辽宁'],
  Macao: ['澳门', 'Macau'],
  Ningxia: ['宁夏'],
  Qinghai: ['青海'],
  Shaanxi: ['陕西'],
  Shandong: ['山东'],
  Shanghai: ['上海'],
  Shanxi: ['山西'],
  Sichuan: ['四川'],
  Taiwan: ['台湾'],
  Tianjin: ['天津'],
  Tibet: ['西藏', 'Xizang'],
  Xinjiang: ['新疆'],
  Yunnan: ['云南'],
  Zhejiang: ['浙江'],
};

const DIVISION_SUFFIX_PATTERN =
  /(省|市|(壮族|回族|维吾尔)?自治区|特别行政区|province|city|municipality|(zhuang|hui|uygur|uyghur)?autonomousregion)$/;

function getLookupKey(name: string): string {
  return name
    .toLowerCase()
    .replaceAll(' ', '')
    .replace(DIVISION_SUFFIX_PATTERN, '');
}

const PROVINCES_BY_KEY = new Map(
  Object.entries(PROVINCE_ALIASES).flatMap(([province, aliases]) =>
    [province, ...aliases].map(name => [getLookupKey(name), province] as const),
  ),
);

/** Returns the English name of one of China's provinces, or any other region as typed, with single spaces. */
export function normalizeProvince(input: string): string {
  const name = input.normalize('NFKC').replace(/\s+/g, ' ').trim();
  return PROVINCES_BY_KEY.get(getLookupKey(name)) ?? name;
}
