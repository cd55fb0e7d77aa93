import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen, screenContentStyle } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { spacing } from '../ui/theme.js';
import { AreaCard } from './components/AreaCard.js';
import { UnreadableAreasBanner } from './components/UnreadableAreasBanner.js';
import { formatAreaTotals } from './formatArea.js';
import { selectAreas } from './offlineSlice.js';

export function OfflineAreasScreen() {
  const { navigator } = useRuntime();
  const areas = useSelector(selectAreas);
  const hasAreas = areas.length > 0;
  const downloadButton = (
    <Button
      icon="download"
      label="Download an area"
      onPress={() => navigator.openScreen('ChooseOfflineArea')}
    />
  );

  return (
    <Screen title="Offline areas" isScrollable={false} footer={hasAreas && downloadButton}>
      <FlatList
        data={[...areas].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AreaCard area={item} />}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <UnreadableAreasBanner />
            {hasAreas && <SectionHeader title="On this phone" detail={formatAreaTotals(areas)} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="download"
            title="Take the map with you"
            message="Download an area to use its maps, slope and elevation with no signal."
          >
            {downloadButton}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
