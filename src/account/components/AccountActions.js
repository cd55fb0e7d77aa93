import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectHasRecording } from '../../recording/recordingSlice.js';
import { ListCard } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { SectionHeader } from '../../ui/SectionHeader.js';
import { colors } from '../../ui/theme.js';
import { selectUser } from '../accountSlice.js';
import { DeleteAccountSheet } from './DeleteAccountSheet.js';
import { SignOutSheet } from './SignOutSheet.js';

function UserActions({ user }) {
  const hasRecording = useSelector(selectHasRecording);
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const rowProps = {
    disabled: hasRecording,
    subtitle: hasRecording && 'Finish your recording first',
    trailing: null,
  };
  return (
    <>
      <SectionHeader title="Account" />
      <ListCard>
        <ListRow
          {...rowProps}
          aria-label="Sign out"
          icon="logout"
          title="Sign out"
          onPress={() => setOpenSheetName('signOut')}
        />
        <ListRow
          {...rowProps}
          aria-label="Delete account"
          icon="delete-outline"
          iconColor={colors.dangerText}
          title="Delete account"
          titleColor={colors.dangerText}
          onPress={() => setOpenSheetName('deleteAccount')}
        />
      </ListCard>
      {openSheetName === 'signOut' && <SignOutSheet user={user} onClose={closeSheet} />}
      {openSheetName === 'deleteAccount' && <DeleteAccountSheet user={user} onClose={closeSheet} />}
    </>
  );
}

export function AccountActions() {
  const user = useSelector(selectUser);
  return user && <UserActions key={user.uid} user={user} />;
}
