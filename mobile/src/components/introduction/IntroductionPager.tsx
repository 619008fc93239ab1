import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '../accounts/Wordmark';
import { PillButton } from '../common/PillButton';
import { ScreenStatusBar } from '../common/ScreenStatusBar';
import { TextButton } from '../common/TextButton';
import { IntroductionPage } from './IntroductionPage';
import { INTRODUCTION_PAGES } from './introductionPages';

function PageIndicator({ pageIndex }: { pageIndex: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${INTRODUCTION_PAGES.length}`}
      className="flex-row justify-center gap-2">
      {INTRODUCTION_PAGES.map(({ title }, index) => (
        <View
          key={title}
          className={clsx(
            'h-2 rounded-full',
            index === pageIndex ? 'w-6 bg-brand' : 'w-2 bg-border'
          )}
        />
      ))}
    </View>
  );
}

export function IntroductionPager({ onFinish }: { onFinish(): void }): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === INTRODUCTION_PAGES.length - 1;

  function showNextPage(): void {
    scrollViewRef.current?.scrollTo({ x: (pageIndex + 1) * pageWidth, animated: !isMotionReduced });
  }

  // A resized window changes pageWidth and keeps the scroll offset, which is then between pages.
  function alignCurrentPage(): void {
    scrollViewRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: false });
  }

  return (
    <View style={{ paddingTop: insets.top, paddingBottom: insets.bottom }} className="flex-1">
      <ScreenStatusBar backdrop="background" />
      <View className="min-h-14 flex-row items-center justify-between px-6 pt-3">
        <Wordmark />
        {!isLastPage && <TextButton label="Skip" onPress={onFinish} />}
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
        onContentSizeChange={alignCurrentPage}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
        className="flex-1">
        {INTRODUCTION_PAGES.map((page, index) => (
          <View
            key={page.title}
            aria-hidden={index !== pageIndex}
            style={{ width: pageWidth }}
            className="h-full">
            <IntroductionPage {...page} />
          </View>
        ))}
      </ScrollView>
      <View className="gap-6 px-6 pb-4">
        <PageIndicator pageIndex={pageIndex} />
        <PillButton
          label={isLastPage ? 'Find a place' : 'Next'}
          onPress={isLastPage ? onFinish : showNextPage}
        />
      </View>
    </View>
  );
}
