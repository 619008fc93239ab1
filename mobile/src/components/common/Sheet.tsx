import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerOpenSheet } from '../../stores/sheetStore';
import { AccessibilityLayer } from './AccessibilityLayer';
import { AppText } from './AppText';
import { CircleButton } from './CircleButton';
import { ScreenFooter } from './ScreenFooter';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetDecorations';

export const IsInSheetContext = createContext(false);
/** True in a sheet whose height follows its content. */
export const IsInDynamicSheetContext = createContext(false);

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 250 };

interface SheetProps {
  isOpen: boolean;
  /** Must set isOpen to false. A drag, the backdrop and Android's back button all call it. */
  onClose(): void;
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
  /** Fills the screen and pins the title and the footer. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  /** False when a full-height sheet's content scrolls itself. Only the handle then drags it. */
  isScrollable?: boolean;
  /** The main action of a full-height sheet. */
  footer?: ReactNode;
}

/** Its content renders in a portal above the navigator, outside the contexts of the screen. */
export function Sheet({
  isOpen,
  onClose,
  title,
  headerAction,
  children,
  isFullHeight = false,
  isScrollable = true,
  footer,
}: SheetProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const closeSheet = useEffectEvent(() => onClose());

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });

    return () => {
      backSubscription.remove();
      // dismiss() on a modal that is not presented makes the next present() show nothing.
      if (isPresentedRef.current) modal?.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) return;
    return registerOpenSheet(sheetId);
  }, [isOpen, sheetId]);

  // The portal would cover the screen that a link or a tapped push opens.
  useEffect(() => {
    if (!isOpen) return;
    return navigation.addListener('blur', () => closeSheet());
  }, [isOpen, navigation]);

  function handleSnap(snapIndex: number): void {
    // A modal ignores dismiss() until its first layout, and then opens although isOpen is false.
    if (snapIndex >= 0 && !isPresentedRef.current) modalRef.current?.dismiss();
  }

  function handleDismiss(): void {
    // A dismissal that isOpen caused is not reported: the caller may have opened another sheet.
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const header = (
    <AccessibilityLayer sheetId={sheetId} className="flex-row items-center gap-3 pb-3 pl-6 pr-4">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {headerAction}
      <CircleButton icon="close" label="Close" onPress={onClose} />
    </AccessibilityLayer>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 12}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enableContentPanningGesture={isScrollable}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={handleSnap}
      onDismiss={handleDismiss}>
      <IsInSheetContext value>
        {isFullHeight && header}
        {isScrollable ? (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {!isFullHeight && header}
            <AccessibilityLayer
              sheetId={sheetId}
              style={{ paddingBottom: footer ? 24 : insets.bottom + 16 }}
              className="gap-4 px-6">
              <IsInDynamicSheetContext value={!isFullHeight}>{children}</IsInDynamicSheetContext>
            </AccessibilityLayer>
          </BottomSheetScrollView>
        ) : (
          <AccessibilityLayer sheetId={sheetId} className="flex-1">
            {children}
          </AccessibilityLayer>
        )}
        {footer && (
          <AccessibilityLayer sheetId={sheetId}>
            <ScreenFooter>{footer}</ScreenFooter>
          </AccessibilityLayer>
        )}
      </IsInSheetContext>
    </BottomSheetModal>
  );
}
