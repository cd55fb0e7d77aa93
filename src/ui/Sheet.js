import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { createContext, useEffect, useId } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { layoutStyles, Row } from './Row.js';
import { colors, radii, spacing } from './theme.js';
import { useBackHandler } from './useBackHandler.js';

/** True inside a Sheet, where text fields must use the sheet library's input. */
export const SheetContext = createContext(false);

/**
 * A bottom sheet as high as its content, up to `maxHeightRatio` of the window; taller content
 * scrolls. With `onClose` it can be dragged down. Other props go to @gorhom/bottom-sheet.
 */
export function Sheet({ maxHeightRatio = 0.88, isAboveTabBar, onClose, children, ...props }) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const paddingBottom = spacing.lg + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <BottomSheet
      accessible={false}
      topInset={insets.top}
      maxDynamicContentSize={frame.height * maxHeightRatio}
      enablePanDownToClose={Boolean(onClose)}
      enableOverDrag={false}
      keyboardBlurBehavior="restore"
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onClose={onClose}
      {...props}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom }}
      >
        <SheetContext value>{children}</SheetContext>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

export function SheetHeader({ title, actionLabel = 'Done', onAction }) {
  return (
    <Row>
      <AppText role="heading" variant="sheetTitle" numberOfLines={3} style={layoutStyles.fill}>
        {title}
      </AppText>
      {onAction && (
        <Button
          variant="link"
          isCompact
          label={actionLabel}
          style={styles.action}
          onPress={onAction}
        />
      )}
    </Row>
  );
}

function renderBackdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

/**
 * A sheet above the whole app, shown while it is mounted. Its children render in a portal: keep
 * the state of a text field inside a child component, and navigate with `runtime.navigator`.
 */
export function ModalSheet({ title, onClose, children }) {
  // The portal host renders a list. Without a key, a sheet would inherit the closed state of the
  // one that it replaces.
  const sheetKey = useId();
  useBackHandler(onClose);
  // A sheet avoids the keyboard only for its own text fields, so an open keyboard would cover it.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Sheet
        key={sheetKey}
        backgroundStyle={[styles.background, styles.modalBackground]}
        backdropComponent={renderBackdrop}
        onClose={onClose}
      >
        <SheetHeader title={title} />
        {children}
      </Sheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  modalBackground: { borderTopWidth: 1, borderColor: colors.raised },
  handle: { width: 36, backgroundColor: colors.inactive },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  action: { marginRight: -spacing.lg, marginVertical: -spacing.sm },
});
