import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../buttons/IconButton';
import {CloseGlyph} from '../icons/glyphs';
import {Icon} from '../icons/Icon';
import {TextField, type TextFieldProps} from './TextField';

interface SearchFieldProps extends TextFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <TextField
      isRound
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={SearchNormal1} size={20} color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <View className="-ml-2 -mr-3">
            <IconButton
              icon={CloseGlyph}
              label={t('common.clear')}
              variant="plain"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}
