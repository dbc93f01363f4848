import LampCharge from 'iconsax-react-nativejs/dist/esm/LampCharge';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText, MAX_FONT_SCALE} from '../../../components/base/AppText';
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

/** Centres the marker `children` beside the first line of `text`. */
function MarkedText({
  text,
  children,
}: {
  text: string;
  children: ReactNode;
}): ReactNode {
  const {fontScale} = useWindowDimensions();
  const height = PROSE_STYLE.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View className="flex-row gap-2.5">
      <View className="w-7 items-center justify-center" style={{height}}>
        {children}
      </View>
      <ProseText text={text} />
    </View>
  );
}

function ArticleBlockView({block}: {block: ArticleBlock}): ReactNode {
  switch (block.kind) {
    case 'paragraph':
      return <ProseText text={block.text} />;
    case 'heading':
      return (
        <AppText
          role="heading"
          variant="titleMedium"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="mt-4">
          {block.text}
        </AppText>
      );
    case 'bulletItem':
      return (
        <MarkedText text={block.text}>
          <View className="h-2 w-2 rounded-full bg-secondary" />
        </MarkedText>
      );
    case 'numberedItem':
      return (
        <MarkedText text={block.text}>
          <View className="h-7 w-7 items-center justify-center rounded-full bg-secondarySubtle">
            <AppText
              variant="labelStrong"
              color="textAccent"
              allowFontScaling={false}>
              {block.ordinal}
            </AppText>
          </View>
        </MarkedText>
      );
    case 'callout':
      return (
        <View className="my-1 rounded-large bg-primarySubtle p-4">
          <MarkedText text={block.text}>
            <Icon
              icon={LampCharge}
              variant="Bold"
              size={26}
              color="textPositive"
            />
          </MarkedText>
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
