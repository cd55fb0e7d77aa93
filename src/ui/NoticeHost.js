import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsForeground } from '../core/deviceSlice.js';
import { dismissNotice, selectNotice } from '../core/noticeSlice.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { layoutStyles } from './Row.js';
import { colors, radii, shadows, sizes, spacing, toneColors } from './theme.js';
import { Touchable } from './Touchable.js';

const DISPLAY_DURATIONS_MS = { success: 3500, warning: 7000 };
const ICONS = { success: 'check-circle', warning: 'alert' };

export function NoticeHost() {
  const dispatch = useDispatch();
  const notice = useSelector(selectNotice);
  const isForeground = useSelector(selectIsForeground);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice || !isForeground) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => dispatch(dismissNotice()), DISPLAY_DURATIONS_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [dispatch, notice, isForeground]);

  if (!notice) return null;
  return (
    <Touchable
      role="alert"
      style={[styles.notice, { top: insets.top + spacing.sm }]}
      onPress={() => dispatch(dismissNotice())}
    >
      <Icon name={ICONS[notice.tone]} color={toneColors[notice.tone]} />
      <AppText variant="label" style={layoutStyles.fill}>
        {notice.message}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    ...shadows.floating,
  },
});
