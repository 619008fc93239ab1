import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';

/** Wraps the root stack, inside the navigation container, so sheets and listeners can navigate. */
export function RootLayout({ children }: { children: ReactNode }): ReactElement {
  return <BottomSheetModalProvider>{children}</BottomSheetModalProvider>;
}
