import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../ui/Banner.js';
import { formatCount, formatDistance, formatElevation } from '../ui/formatUnits.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { Slot } from '../ui/Slot.js';
import { SearchField } from '../ui/TextField.js';
import { spacing } from '../ui/theme.js';
import { useUnits } from '../ui/useUnits.js';
import { EmptyLibrary } from './components/EmptyLibrary.js';
import { RecordRow } from './components/RecordRow.js';
import { selectRecords, selectUnreadableCount } from './librarySlice.js';
import { filterRecords, groupByMonth } from './recordList.js';

const KIND_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'track', label: 'Tracks' },
  { value: 'route', label: 'Routes' },
  { value: 'waypoint', label: 'Waypoints' },
];

function MonthHeader({ section: { title, distanceM, gainM } }) {
  const units = useUnits();
  const totals = `${formatDistance(distanceM, units)} · ${formatElevation(gainM, units)} up`;
  return (
    <View style={styles.monthHeader}>
      <SectionHeader title={title} detail={distanceM > 0 ? totals : undefined} />
    </View>
  );
}

function UnreadableBanner() {
  const unreadableCount = useSelector(selectUnreadableCount);
  if (unreadableCount === 0) return null;
  return (
    <Banner
      title={`${formatCount(unreadableCount, 'saved item')} could not be read`}
      message="Nothing was deleted. Updating Headland may help."
    />
  );
}

const renderRow = ({ item }) => (
  <View style={styles.row}>
    <RecordRow record={item} />
  </View>
);
const renderMonthHeader = ({ section }) => <MonthHeader section={section} />;

export function TracksScreen() {
  const { clock } = useRuntime().platform;
  const records = useSelector(selectRecords);
  const [kind, setKind] = useState('all');
  const [query, setQuery] = useState('');
  const sections = useMemo(
    () => groupByMonth(filterRecords(records, { kind, query }), clock.now()),
    [records, kind, query, clock],
  );

  return (
    <Screen
      title="Tracks"
      isTabRoot
      isScrollable={false}
      headerAction={<Slot name="tracksHeaderActions" />}
    >
      <View style={styles.filters}>
        {records.length > 0 && (
          <>
            <SearchField placeholder="Search your tracks" value={query} onChangeText={setQuery} />
            <SegmentedControl label="Show" options={KIND_OPTIONS} value={kind} onChange={setKind} />
          </>
        )}
        <UnreadableBanner />
        <Slot name="tracksBanners" />
      </View>
      <SectionList
        sections={sections}
        renderItem={renderRow}
        renderSectionHeader={renderMonthHeader}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyLibrary kind={kind} query={query} onClearQuery={() => setQuery('')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  monthHeader: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.sm },
});
