import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showNotice } from '../../core/noticeSlice.js';
import { Button } from '../../ui/Button.js';
import { ListCard } from '../../ui/Card.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { ModalSheet } from '../../ui/Sheet.js';
import { colors } from '../../ui/theme.js';
import { useAction } from '../../ui/useAction.js';
import { NameForm } from './NameForm.js';

function describeDeletion({ syncState, shareId }) {
  const scope = syncState === 'local' ? 'this phone' : 'your account and all your phones';
  return `It will be removed from ${scope}${shareId ? ', and its link will stop working' : ''}. This cannot be undone.`;
}

/** The "More" button of Track detail, with Rename and Delete. */
export function RecordMenu({ record }) {
  const { library } = useRuntime();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  const [renameRecord] = useAction(async (name) => {
    await library.updateRecord(record.id, { name });
    closeSheet();
  }, 'The name could not be saved. Try again.');

  const [deleteRecord, isDeleting] = useAction(async () => {
    await library.deleteRecord(record.id);
    navigation.goBack();
    dispatch(showNotice(`Deleted “${record.name}”`));
  }, `The ${record.kind} could not be deleted. Try again.`);

  return (
    <>
      <IconButton
        variant="map"
        icon="dots-horizontal"
        label="More"
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <ModalSheet title={record.name} onClose={closeSheet}>
          <ListCard>
            <ListRow icon="pencil-outline" title="Rename" onPress={() => setSheetName('rename')} />
            <ListRow
              icon="delete-outline"
              iconColor={colors.dangerText}
              titleColor={colors.dangerText}
              title="Delete"
              onPress={() => setSheetName('delete')}
            />
          </ListCard>
          <Button variant="secondary" label="Cancel" onPress={closeSheet} />
        </ModalSheet>
      )}
      {sheetName === 'rename' && (
        <ModalSheet title={`Rename ${record.kind}`} onClose={closeSheet}>
          <NameForm initialName={record.name} onSubmit={renameRecord} />
        </ModalSheet>
      )}
      {sheetName === 'delete' && (
        <ConfirmSheet
          title={`Delete “${record.name}”?`}
          message={describeDeletion(record)}
          confirmLabel={`Delete ${record.kind}`}
          isLoading={isDeleting}
          onConfirm={deleteRecord}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
