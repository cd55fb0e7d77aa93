import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SyncStatusRow } from '../../sync/components/SyncStatusRow.js';
import { describeRecords } from '../../sync/describeRecords.js';
import { selectGuestRecords } from '../../tracks/librarySlice.js';
import { AppText } from '../../ui/AppText.js';
import { Avatar } from '../../ui/Avatar.js';
import { Button } from '../../ui/Button.js';
import { Card, ListCard } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { Logo } from '../../ui/Logo.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, spacing } from '../../ui/theme.js';
import { selectUser, setIsGuestOfferOpen } from '../accountSlice.js';
import { ProfileSheet } from './ProfileSheet.js';

function GuestCard() {
  const { navigator } = useRuntime();
  return (
    <Card style={styles.guestCard}>
      <Row gap={spacing.md}>
        <Logo size={44} />
        <AppText variant="rowTitle" style={layoutStyles.fill}>
          You’re exploring as a guest
        </AppText>
      </Row>
      <AppText color={colors.mutedText}>
        Sign in to back up your tracks, share links and see your circle on the map.
      </AppText>
      <Button icon="email-outline" label="Sign in" onPress={() => navigator.openScreen('SignIn')} />
    </Card>
  );
}

function UserCard({ user }) {
  const dispatch = useDispatch();
  const guestRecords = useSelector(selectGuestRecords);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          aria-label={`Edit profile, ${user.displayName}`}
          leading={<Avatar name={user.displayName} color={colors.primary} size={48} />}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => setIsEditing(true)}
        />
        <SyncStatusRow />
        {guestRecords.length > 0 && (
          <ListRow
            icon="cellphone-arrow-down"
            title="Add your guest tracks"
            subtitle={`${describeRecords(guestRecords)} only on this phone`}
            onPress={() => dispatch(setIsGuestOfferOpen(true))}
          />
        )}
      </ListCard>
      {isEditing && <ProfileSheet user={user} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function AccountCard() {
  const user = useSelector(selectUser);
  return user ? <UserCard user={user} /> : <GuestCard />;
}

const styles = StyleSheet.create({ guestCard: { gap: spacing.md, padding: spacing.lg } });
