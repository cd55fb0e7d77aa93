import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'react-redux';
import { IconButton } from '../../ui/IconButton.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { screenContentStyle } from '../../ui/Screen.js';
import { SearchField } from '../../ui/TextField.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, spacing } from '../../ui/theme.js';
import { useBackHandler } from '../../ui/useBackHandler.js';
import { selectPosition } from '../location/locationSlice.js';
import { selectMapCenter } from '../mapSlice.js';
import { SearchResults } from './components/SearchResults.js';
import { SearchStatusBanner } from './components/SearchStatusBanner.js';
import { useLocalSearch } from './hooks/useLocalSearch.js';
import { usePlaceSearch } from './hooks/usePlaceSearch.js';
import { openPlace } from './openSearchResult.js';

const MAX_QUERY_LENGTH = 200;

/** Covers the whole map, because the keyboard would leave a bottom sheet little room for results. */
export function SearchSheet({ onClose }) {
  const runtime = useRuntime();
  const store = useStore();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useBackHandler(isFocused ? onClose : null);
  // Both are read once, so that a GPS fix neither repeats the request nor re-renders the list.
  const [mapCenter] = useState(() => selectMapCenter(store.getState()));
  const [origin] = useState(() => selectPosition(store.getState()) ?? mapCenter);
  const [text, setText] = useState('');
  const query = text.trim();
  const local = useLocalSearch(query);
  const remote = usePlaceSearch(local.coordinatePlace ? '' : query, mapCenter);

  return (
    <KeyboardAvoidingView aria-modal behavior="padding" style={styles.sheet}>
      {isFocused && <StatusBar style="light" />}
      <Row gap={spacing.xs} style={[styles.header, { marginTop: insets.top }]}>
        <IconButton icon="arrow-left" label="Back" onPress={onClose} />
        <View style={layoutStyles.fill}>
          <SearchField
            autoFocus
            placeholder="Place, track or coordinates"
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() =>
              local.coordinatePlace && openPlace(runtime, local.coordinatePlace)
            }
          />
        </View>
      </Row>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenContentStyle, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <SearchStatusBanner status={remote.status} onRetry={remote.retrySearch} />
        <SearchResults query={query} local={local} remote={remote} origin={origin} />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  sheet: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  header: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
});
