import LampCharge from 'iconsax-react-nativejs/dist/esm/LampCharge';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Icon} from '../../../components/icons/Icon';
import {parseArticleBody, type ArticleBlock} from '../../../utils/articleText';

// Long-form text is larger and looser than the type scale's body text.
const PROSE_STYLE = {fontSize: 17, lineHeight: 28};

function ProseText({text}: {text: string}): ReactNode {
  return (
    <AppText selectable className="shrink" style={PROSE_STYLE}>
      {text}
    </AppText>
  );
}

function ArticleBlockView({block}: {block: ArticleBlock}): ReactNode {
  switch (block.kind) {
    case 'paragraph':
      return <ProseText text={block.text} />;
    case 'heading':
      return (
        <AppText role="heading" variant="titleMedium" className="mt-4">
          {block.text}
        </AppText>
      );
    case 'bulletItem':
      return (
        <View className="flex-row gap-3">
          <View className="mx-2 mt-2.5 h-2 w-2 rounded-full bg-secondary" />
          <ProseText text={block.text} />
        </View>
      );
    case 'numberedItem':
      return (
        <View className="flex-row gap-2.5">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-secondarySubtle">
            <AppText
              variant="labelStrong"
              color="textAccent"
              allowFontScaling={false}>
              {block.ordinal}
            </AppText>
          </View>
          <ProseText text={block.text} />
        </View>
      );
    case 'callout':
      return (
        <View className="my-1 flex-row gap-3 rounded-large bg-primarySubtle p-4">
          <Icon
            icon={LampCharge}
            variant="Bold"
            size={26}
            color="textPositive"
          />
          <ProseText text={block.text} />
        </View>
      );
  }
}

export function ArticleBody({body}: {body: string}): ReactNode {
  return (
    <View className="gap-3 px-1">
      {parseArticleBody(body).map((block, index) => (
        <ArticleBlockView key={index} block={block} />
      ))}
    </View>
  );
}
