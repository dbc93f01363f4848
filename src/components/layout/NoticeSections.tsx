import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../base/AppText';
import {ListGroup} from '../base/ListRow';
import type {Tone} from '../base/tones';
import type {IconComponent} from '../icons/Icon';
import {IconCircle} from '../icons/IconCircle';

interface NoticeSection {
  icon: IconComponent;
  tone: Tone;
  title: string;
  body: string;
}

/** A card of titled paragraphs. */
export function NoticeSections({
  sections,
}: {
  sections: NoticeSection[];
}): ReactNode {
  return (
    <ListGroup>
      {sections.map(({icon, tone, title, body}) => (
        <View key={title} className="flex-row gap-3 px-3.5 py-3">
          <IconCircle icon={icon} tone={tone} />
          <View className="flex-1 gap-0.5">
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            <AppText color="textSecondary">{body}</AppText>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
