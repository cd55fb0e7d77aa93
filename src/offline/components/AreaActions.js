import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { useAction } from '../../ui/useAction.js';
import { FAILURES } from '../downloadFailures.js';

function describeRemoval({ name, state }) {
  if (state === 'ready' || state === 'failed') {
    return {
      label: 'Delete',
      title: `Delete “${name}”?`,
      message: 'Its maps will need a connection again. Your tracks and waypoints stay.',
      confirmLabel: 'Delete area',
    };
  }
  return {
    label: 'Cancel',
    title: `Cancel the download of “${name}”?`,
    message: 'The part that is already on this phone will be deleted.',
    confirmLabel: 'Cancel download',
    cancelLabel: 'Keep downloading',
  };
}

/** Retry, and Cancel or Delete, as the state of `area` allows. */
export function AreaActions({ area, isCompact }) {
  const { offlineAreas } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteArea, isDeleting] = useAction(
    () => offlineAreas.deleteArea(area.id),
    'The area’s files could not be deleted.',
  );
  const { label, ...confirmation } = describeRemoval(area);
  const buttonProps = { isCompact, style: [layoutStyles.fill, isCompact && styles.buttonOnCard] };
  return (
    <Row>
      {FAILURES[area.failure]?.canRetry && (
        <Button
          variant="secondary"
          icon="refresh"
          label="Retry"
          onPress={() => offlineAreas.retryArea(area.id)}
          {...buttonProps}
        />
      )}
      <Button
        variant={label === 'Delete' ? 'danger' : 'secondary'}
        label={label}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      {isConfirming && (
        <ConfirmSheet
          {...confirmation}
          isLoading={isDeleting}
          onConfirm={deleteArea}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ buttonOnCard: { backgroundColor: colors.border } });
