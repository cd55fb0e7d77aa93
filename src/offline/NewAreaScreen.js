import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { object } from 'yup';
import { selectIsOnline } from '../core/deviceSlice.js';
import { nameSchema } from '../tracks/recordSchema.js';
import { AppText } from '../ui/AppText.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { Chip } from '../ui/Chip.js';
import { DiscardGuard } from '../ui/DiscardGuard.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { FieldError, TextField } from '../ui/TextField.js';
import { spacing } from '../ui/theme.js';
import { useAction } from '../ui/useAction.js';
import { useForm } from '../ui/useForm.js';
import { useUnits } from '../ui/useUnits.js';
import { AreaPreview } from './components/AreaPreview.js';
import { LayerChoices } from './components/LayerChoices.js';
import { SizeEstimate } from './components/SizeEstimate.js';
import { FAILURES } from './downloadFailures.js';
import { OPTIONAL_LAYERS } from './downloadPlan.js';
import { formatBytes, formatDimensions } from './formatArea.js';
import { DEFAULT_DETAIL, useDownloadPlan } from './hooks/useDownloadPlan.js';
import { selectAreas } from './offlineSlice.js';

const AREA_SCHEMA = object({ name: nameSchema });

const DETAIL_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'high', label: 'High' },
];
const DETAIL_DESCRIPTIONS = {
  standard: 'A smaller download. Topo, imagery and charts blur when you zoom in close.',
  high: 'Every zoom level, as sharp as when you are online.',
};

function LayerSection({ plan: { availableLayers, layers }, onChange }) {
  const hasUnavailableLayer = availableLayers.length < OPTIONAL_LAYERS.length;
  return (
    <>
      <SectionHeader title="Layers" />
      <View style={styles.choices}>
        <LayerChoices availableLayers={availableLayers} layerIds={layers} onChange={onChange} />
        <FieldError error={layers.length === 0 && 'Choose at least one layer.'} />
        <AppText variant="secondary">
          Slope, hillshade, elevation and labels are included.
          {hasUnavailableLayer && ' Dimmed layers have no data here.'}
        </AppText>
      </View>
    </>
  );
}

/** The form that starts a download. Params: `{ bbox, name? }`. */
export function NewAreaScreen({ navigation, route: { params } }) {
  const { bbox } = params;
  const { offlineAreas } = useRuntime();
  const units = useUnits();
  const isOnline = useSelector(selectIsOnline);
  const areaCount = useSelector((state) => selectAreas(state).length);
  const [layerIds, setLayerIds] = useState(null);
  const [detail, setDetail] = useState(DEFAULT_DETAIL);
  const plan = useDownloadPlan({ bbox, layerIds, detail });

  const [initialName] = useState(params.name ?? `Area ${areaCount + 1}`);
  const [isQueued, setIsQueued] = useState(false);
  const [startDownload] = useAction(
    async ({ name }) => {
      await offlineAreas.createArea({ name, bbox, layers: plan.layers, detail });
      setIsQueued(true);
    },
    (error) => (FAILURES[error.reason] ?? FAILURES.storage).message,
  );
  const form = useForm({
    schema: AREA_SCHEMA,
    initialValues: { name: initialName },
    onSubmit: startDownload,
  });

  // Navigation waits for the render in which `isQueued` has disabled the DiscardGuard.
  useEffect(() => {
    if (isQueued) navigation.goBack();
  }, [isQueued, navigation]);

  const footer = (
    <>
      <SizeEstimate
        plan={plan}
        caption={Number.isFinite(plan.freeBytes) ? `${formatBytes(plan.freeBytes)} free` : ''}
      />
      <FieldError error={FAILURES[plan.refusal]?.message} />
      <Button
        icon="download"
        label="Download"
        disabled={plan.refusal !== null || plan.layers.length === 0}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen title="New offline area" footer={footer}>
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          title="Offline"
          message="The download will start when you reconnect."
        />
      )}
      <View>
        <AreaPreview bbox={bbox} height={190} />
        <View style={styles.adjust}>
          <Chip
            isFloating
            icon="crop"
            label="Adjust"
            onPress={() => navigation.push('ChooseOfflineArea', { bbox, layerIds, detail })}
          />
        </View>
      </View>
      <TextField
        label="Name"
        hint={formatDimensions(bbox, units)}
        selectTextOnFocus
        returnKeyType="done"
        {...form.getFieldProps('name')}
      />
      <LayerSection plan={plan} onChange={setLayerIds} />
      <SectionHeader title="Detail" />
      <SegmentedControl
        label="Detail"
        options={DETAIL_OPTIONS}
        value={detail}
        onChange={setDetail}
      />
      <AppText variant="secondary">{DETAIL_DESCRIPTIONS[detail]}</AppText>
      <DiscardGuard
        isActive={!isQueued && form.values.name !== initialName}
        title="Discard this area?"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  adjust: { position: 'absolute', top: spacing.xs, right: spacing.sm },
  choices: { gap: spacing.xs },
});
