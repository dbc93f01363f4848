import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../../components/base/ListRow';
import type {Option} from '../../../components/buttons/SegmentedControl';
import type {IconComponent} from '../../../components/icons/Icon';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {
  setAppearance,
  setLanguage,
  useSettingsStore,
  type AppearanceSetting,
  type LanguageSetting,
} from '../../../store/settingsStore';
import {OrganizerRow} from './OrganizerRow';

const LANGUAGES: LanguageSetting[] = ['system', 'en', 'zh-Hans'];
const APPEARANCES: AppearanceSetting[] = ['system', 'light', 'dark'];

interface SettingRowProps<Value> {
  icon: IconComponent;
  label: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

function SettingRow<Value extends string>({
  icon,
  label,
  ...choice
}: SettingRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choice.options.find(
    option => option.value === choice.value,
  );
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        {...choice}
      />
    </>
  );
}

export function SettingsGroup(): ReactNode {
  const {t} = useTranslation();
  const {language, appearance} = useSettingsStore();
  return (
    <ListGroup>
      <SettingRow
        icon={Global}
        label={t('me.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`me.languages.${value}`),
        }))}
        value={language}
        onSelect={value => void setLanguage(value)}
      />
      <SettingRow
        icon={Moon}
        label={t('me.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`me.appearances.${value}`),
        }))}
        value={appearance}
        onSelect={value => void setAppearance(value)}
      />
      <OrganizerRow />
    </ListGroup>
  );
}
