import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../ui/Banner.js';
import { ListCard } from '../ui/Card.js';
import { EmptyState } from '../ui/EmptyState.js';
import { IconLabel } from '../ui/IconLabel.js';
import { layoutStyles, Row } from '../ui/Row.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { Slot } from '../ui/Slot.js';
import { useAsyncValue } from '../ui/useAsyncValue.js';
import { ExportButton } from './components/ExportButton.js';
import { LineDetailView } from './components/LineDetailView.js';
import { RecordMenu } from './components/RecordMenu.js';
import { SyncBadge } from './components/SyncBadge.js';
import { formatRecordOrigin, getRecordType } from './describeRecord.js';
import { selectRecord } from './librarySlice.js';

function RecordActions(props) {
  return (
    <>
      <Row>
        <View style={layoutStyles.fill}>
          <Slot name="linePrimaryAction" {...props} />
        </View>
        <Slot name="lineActions" {...props} />
        <ExportButton {...props} />
      </Row>
      <ListCard>
        <Slot name="lineDetailRows" {...props} />
      </ListCard>
    </>
  );
}

function RecordDetail({ record }) {
  const { library, platform } = useRuntime();
  const { pointsId } = record;
  const loadPoints = useCallback(() => library.readPoints({ pointsId }), [library, pointsId]);
  const { value: points, error, retryLoad } = useAsyncValue(loadPoints);

  const subtitle = (
    <Row style={styles.subtitle}>
      <IconLabel
        icon={getRecordType(record).icon}
        label={formatRecordOrigin(record, platform.clock.now())}
      />
      <SyncBadge syncState={record.syncState} />
    </Row>
  );
  const errorBanner = error && (
    <Banner
      title="The line could not be read"
      message="Its file was kept, and your other tracks are not affected."
      actionLabel="Retry"
      onAction={retryLoad}
    />
  );

  return (
    <LineDetailView
      line={record}
      points={points}
      subtitle={subtitle}
      headerAction={<RecordMenu record={record} />}
      errorBanner={errorBanner}
    >
      {points && <RecordActions record={record} points={points} />}
    </LineDetailView>
  );
}

export function TrackDetailScreen({ route }) {
  const record = useSelector((state) => selectRecord(state, route.params.recordId));
  if (record) return <RecordDetail key={record.id} record={record} />;
  return (
    <Screen title="Track">
      <EmptyState icon="delete-outline" message="This track has been deleted." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtitle: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 2 },
});
