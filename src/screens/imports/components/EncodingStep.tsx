import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Translate from 'iconsax-react-nativejs/dist/esm/Translate';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../../components/base/ListRow';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import {IconCircle} from '../../../components/icons/IconCircle';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {preventHyphenBreaks} from '../../../utils/lineBreaks';
import {listEncodingOptions} from './encodingOptions';
import {StepIntro} from './StepIntro';
import type {StepProps} from './stepProps';

export function EncodingStep({flow, selection}: StepProps): ReactNode {
  const {t} = useTranslation();
  const options = listEncodingOptions().filter(
    ({value}) => value !== selection.encoding,
  );
  return (
    <>
      <ScrollContent>
        <StepIntro
          icon={<IconCircle icon={Translate} tone="primary" size={64} />}
          title={t('imports.encodingTitle')}
          message={t('imports.encodingMessage', {
            fileName: preventHyphenBreaks(selection.file.name),
          })}
        />
        {selection.encoding !== 'utf-8' && (
          <Banner message={t('imports.encodingFailed')} />
        )}
        <ListGroup>
          {options.map(({value, label}) => (
            <ListRow
              key={value}
              icon={DocumentText}
              label={label}
              onPress={() => flow.setEncoding(value)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t('imports.chooseAnotherFile')}
          variant="outline"
          onPress={() => void flow.pickFile()}
        />
      </ScreenFooter>
    </>
  );
}
