import {useScrollToTop} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import {ScrollView, View} from 'react-native';
import {useContentBottomPadding} from '../../hooks/device/useBottomInsets';
import {useFocusedInputScroll} from '../../hooks/device/useFocusedInputScroll';
import {useRefreshControl} from './useRefreshControl';

const ScrollRefContext = createContext<
  RefObject<ScrollView | null> | undefined
>(undefined);

/** Returns a function that scrolls the enclosing ScrollContent to the offset `y`. */
export function useScrollToOffset(): (y: number) => void {
  const scrollRef = useContext(ScrollRefContext);
  return y => scrollRef?.current?.scrollTo({y});
}

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen's scrolling column, with the screen margin and the gap between cards. */
export function ScrollContent({
  onRefresh,
  children,
}: ScrollContentProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useScrollToTop(scrollRef);
  const scrollProps = useFocusedInputScroll(scrollRef, contentRef);
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerClassName="grow"
      {...scrollProps}>
      <View
        ref={contentRef}
        className="grow gap-2.5 px-4"
        style={{paddingBottom}}>
        <ScrollRefContext value={scrollRef}>{children}</ScrollRefContext>
      </View>
    </ScrollView>
  );
}
