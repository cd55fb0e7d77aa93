import { StyleSheet, View } from 'react-native';
import { resolveTileSource } from '../map/catalog/layerCatalog.js';
import { AppText } from '../ui/AppText.js';
import { Banner } from '../ui/Banner.js';
import { ListCard } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Logo } from '../ui/Logo.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { colors, spacing } from '../ui/theme.js';
import { PRIVACY_TOPICS, SERVICE_CREDITS, SOFTWARE_LICENCES } from './aboutContent.js';

function CreditCard({ credits }) {
  return (
    <ListCard>
      {credits.map(({ title, notice }) => (
        <ListRow key={title} title={title} subtitle={notice} />
      ))}
    </ListCard>
  );
}

export function AboutScreen() {
  const { platform, tileSources } = useRuntime();
  const mapCredits = Object.keys(tileSources).flatMap(
    (sourceId) => resolveTileSource(tileSources, sourceId).credit ?? [],
  );
  return (
    <Screen title="About">
      <View style={styles.identity}>
        <Logo size={72} />
        <AppText variant="sheetTitle">Headland</AppText>
        <AppText variant="secondary">Version {platform.device.appVersion}</AppText>
      </View>
      <Banner
        icon="compass-outline"
        message="Maps, slopes, tides and forecasts are for planning. Carry a backup, and trust what you see around you."
      />
      <SectionHeader title="What is stored and shared" />
      <ListCard>
        {PRIVACY_TOPICS.map((topic) => (
          <ListRow key={topic.title} iconColor={colors.primaryText} {...topic} />
        ))}
      </ListCard>
      <SectionHeader title="Data credits" />
      <CreditCard credits={[...mapCredits, ...SERVICE_CREDITS]} />
      <SectionHeader title="Open-source licences" />
      <CreditCard credits={SOFTWARE_LICENCES} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
