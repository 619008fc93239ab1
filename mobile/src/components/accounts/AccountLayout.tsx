import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from '../common/BrandGradient';
import { ScreenStatusBar } from '../common/ScreenStatusBar';
import { ScrollBody } from '../common/ScrollBody';
import { Skyline } from '../common/Skyline';

interface AccountLayoutProps {
  /** Drawn in a circle on the hero's bottom edge. */
  avatar: ReactNode;
  children: ReactNode;
}

/** The hero scrolls away, and a fixed strip of the same gradient stays behind the status bar. */
export function AccountLayout({ avatar, children }: AccountLayoutProps): ReactElement {
  return (
    <>
      <ScreenStatusBar backdrop="gradient" />
      <BrandGradient style={{ height: useSafeAreaInsets().top }} />
      <ScrollBody className="gap-2">
        <View className="items-center pt-[72px]">
          {/* The gradient extends above the content, where iOS overscroll reveals it. */}
          <BrandGradient className="absolute inset-x-0 -top-96 bottom-11 overflow-hidden rounded-hero">
            <Skyline />
          </BrandGradient>
          <View className="rounded-full bg-background p-1">{avatar}</View>
        </View>
        <View className="gap-4 px-6">{children}</View>
      </ScrollBody>
    </>
  );
}
