import { useNavigation } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { layoutStyles, Row } from './Row.js';
import { colors, spacing } from './theme.js';

/**
 * The frame of a screen: safe areas, title, back button and keyboard avoidance. `footer` stays
 * above the keyboard. Set `isScrollable` to false when the child is a virtualized list.
 */
export function Screen({ title, isTabRoot, headerAction, footer, isScrollable = true, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          layoutStyles.fill,
          { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom },
        ]}
      >
        <Row gap={spacing.xs} style={styles.header}>
          {!isTabRoot && (
            <IconButton
              icon="arrow-left"
              label="Back"
              style={styles.back}
              onPress={() => navigation.goBack()}
            />
          )}
          <AppText
            role="heading"
            variant={isTabRoot ? 'screenTitle' : 'sheetTitle'}
            numberOfLines={1}
            style={layoutStyles.fill}
          >
            {title}
          </AppText>
          {headerAction}
        </Row>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenContentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={layoutStyles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 64, paddingHorizontal: spacing.lg },
  back: { marginLeft: -spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

/** The `contentContainerStyle` of a list that fills a Screen. */
export const screenContentStyle = styles.content;
