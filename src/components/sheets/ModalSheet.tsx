import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useHardwareBack} from '../../hooks/device/useHardwareBack';
import {useKeyboardHeight} from '../../hooks/device/useKeyboardHeight';
import {RadialGradients, type Gradient} from '../artwork/RadialGradients';
import {AppText} from '../base/AppText';

const TOP_GAP = 24;
const BOTTOM_GAP = 16;
const ANIMATION = {duration: 220};
const BACKGROUND_CLASS_NAME =
  'pointer-events-none overflow-hidden rounded-t-extraLarge bg-surfaceSheet';
const DANGER_GRADIENTS: Gradient[] = [
  {
    color: 'danger',
    cx: '50%',
    cy: 20,
    rx: 230,
    ry: 150,
    opacity: {light: 0.16, dark: 0.3},
  },
];

interface ModalSheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  /** Tints the top of a sheet that reports a refusal. */
  tone?: 'danger';
  /** Rendered at the app's root, outside the contexts of the screen. */
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className={BACKGROUND_CLASS_NAME} />;
}

function DangerSheetBackground({style}: BottomSheetBackgroundProps): ReactNode {
  return (
    <View style={style} className={BACKGROUND_CLASS_NAME}>
      <RadialGradients gradients={DANGER_GRADIENTS} />
    </View>
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="mb-3 mt-2 h-[5px] w-10 self-center rounded-full bg-borderControl opacity-60" />
  );
}

/** One presentation of a sheet: it mounts open, and `isOpen` changes at most once. */
function SheetPresentation({
  isOpen,
  onClose,
  title,
  tone,
  children,
}: ModalSheetProps): ReactNode {
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  useHardwareBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      // A toast would cover the sheet's buttons.
      Toast.hide();
      sheetRef.current?.present();
    } else if (isPresentedRef.current) {
      sheetRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  // An open BottomSheetModal does not move when its bottomInset changes, so the content grows instead.
  const paddingBottom = Math.max(
    keyboardHeight + BOTTOM_GAP,
    insets.bottom + 2,
  );
  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      topInset={insets.top + TOP_GAP}
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={
        tone === 'danger' ? DangerSheetBackground : SheetBackground
      }
      onDismiss={handleDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-2.5 px-4"
          style={{paddingBottom}}>
          {title !== undefined && (
            <AppText
              role="heading"
              variant="titleMedium"
              className="px-1 text-center">
              {title}
            </AppText>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet that is as tall as its content, scrolls past the screen's height and stays above the keyboard. */
export function ModalSheet(props: ModalSheetProps): ReactNode {
  const {isOpen} = props;
  const [wasOpen, setWasOpen] = useState(false);
  const [presentationCount, setPresentationCount] = useState(0);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setPresentationCount(presentationCount + 1);
    }
  }
  // A BottomSheetModal that is still closing ignores present(), so each opening mounts a new one.
  return (
    presentationCount > 0 && (
      <SheetPresentation key={presentationCount} {...props} />
    )
  );
}
