import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Logo } from '../ui/Logo.js';
import { layoutStyles, Row } from '../ui/Row.js';
import { colors, fonts, spacing } from '../ui/theme.js';
import { enterAsGuest, selectHasEntered } from './accountSlice.js';
import { Landscape } from './components/Landscape.js';

// The title overlaps the dark foreground of the illustration.
const LANDSCAPE_OVERLAP = 64;

export function WelcomeScreen({ navigation }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const hasEntered = useSelector(selectHasEntered);

  useEffect(() => {
    if (!hasEntered) return;
    // With `target`, this route is replaced even while sign-in or a shared link is above it.
    navigation.dispatch({ ...StackActions.replace('Tabs'), target: navigation.getState().key });
  }, [hasEntered, navigation]);

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.page}>
      <View style={styles.landscape}>
        <Landscape alignment="xMidYMax" />
      </View>
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Row gap={spacing.md}>
          <Logo size={56} />
          <AppText role="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
            Headland
          </AppText>
        </Row>
        <AppText color={colors.mutedText} style={styles.tagline}>
          One map for the trail, the water and the road, and for everyone you travel with.
        </AppText>
        <Button
          icon="email-outline"
          label="Sign in with email"
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          variant="secondary"
          label="Continue as guest"
          onPress={() => dispatch(enterAsGuest())}
        />
        <AppText variant="secondary" style={layoutStyles.centeredText}>
          Guests can use every map and record tracks.
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  page: { flexGrow: 1 },
  landscape: { flexGrow: 1, minHeight: 360, marginBottom: -LANDSCAPE_OVERLAP },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  title: { fontFamily: fonts.extraBold, fontSize: 42, lineHeight: 50, letterSpacing: -1.2 },
  tagline: { marginBottom: spacing.md, fontSize: 16, lineHeight: 24 },
});
