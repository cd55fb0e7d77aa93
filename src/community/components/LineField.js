import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { getLineStats } from '../../geo/lineStats.js';
import { PublishedLinePreview } from '../../map/components/PublishedLinePreview.js';
import { Button } from '../../ui/Button.js';
import { ListCard } from '../../ui/Card.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { ModalSheet } from '../../ui/Sheet.js';
import { colors, spacing } from '../../ui/theme.js';
import { useAction } from '../../ui/useAction.js';
import { useUnits } from '../../ui/useUnits.js';
import { formatLineSummary } from '../formatLineSummary.js';
import { createDraftLine } from '../postDraft.js';
import { readDraftLine } from '../services/readDraftLine.js';
import { FormSection } from './FormSection.js';
import { RecordPicker } from './RecordPicker.js';

const ATTACH_LABEL = 'Attach a track or route';

function AttachedLine({ line, onChange }) {
  const { platform } = useRuntime();
  const units = useUnits();
  const { record, points, hidesEnds, publishedPoints } = line;
  const stats = useMemo(() => getLineStats(publishedPoints), [publishedPoints]);
  return (
    <>
      <ListCard>
        <ListRow
          icon="map-marker-path"
          title={record.name}
          subtitle={formatLineSummary(stats, units)}
          trailing={
            <IconButton
              icon="close"
              label="Remove attached line"
              color={colors.mutedText}
              style={styles.removeButton}
              onPress={() => onChange(null)}
            />
          }
        />
      </ListCard>
      <PublishedLinePreview
        record={record}
        points={points}
        hidesEnds={hidesEnds}
        onHidesEndsChange={(value) =>
          onChange(createDraftLine({ id: platform.createId(), record, points, hidesEnds: value }))
        }
      />
    </>
  );
}

/** `line` is a draft line or null. */
export function LineField({ line, error, onChange }) {
  const runtime = useRuntime();
  const [isChoosing, setIsChoosing] = useState(false);
  const [attachRecord, isAttaching] = useAction(async (record) => {
    setIsChoosing(false);
    onChange(await readDraftLine(runtime, record));
  }, 'That line could not be read from this phone.');

  function openPicker() {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  return (
    <FormSection
      label="Track or route"
      hint={line ? 'Others see this line, without times' : 'Optional'}
      error={error}
    >
      {line ? (
        <AttachedLine line={line} onChange={onChange} />
      ) : (
        <Button
          variant="secondary"
          icon="map-marker-path"
          label={ATTACH_LABEL}
          isLoading={isAttaching}
          onPress={openPicker}
        />
      )}
      {isChoosing && (
        <ModalSheet title={ATTACH_LABEL} onClose={() => setIsChoosing(false)}>
          <RecordPicker onSelect={attachRecord} />
        </ModalSheet>
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({ removeButton: { marginRight: -spacing.sm } });
