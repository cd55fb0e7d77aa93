import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectUser } from '../../../account/accountSlice.js';
import { AppText } from '../../../ui/AppText.js';
import { Avatar } from '../../../ui/Avatar.js';
import { Chip } from '../../../ui/Chip.js';
import { Icon } from '../../../ui/Icon.js';
import { IconButton } from '../../../ui/IconButton.js';
import { Row } from '../../../ui/Row.js';
import { useRuntime } from '../../../ui/runtimeContext.js';
import { colors, radii, shadows, sizes, spacing } from '../../../ui/theme.js';
import { Touchable } from '../../../ui/Touchable.js';
import { openSheet } from '../../mapSlice.js';

const AVATAR_SIZE = 32;

function AccountButton() {
  const { navigator } = useRuntime();
  const user = useSelector(selectUser);
  return (
    <IconButton label="Account and settings" onPress={() => navigator.openScreen('Settings')}>
      {user ? (
        <Avatar name={user.displayName || user.email} color={colors.primary} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.guestAvatar}>
          <Icon name="account" size={20} />
        </View>
      )}
    </IconButton>
  );
}

export function SearchBar() {
  const dispatch = useDispatch();
  return (
    <Row gap={0} style={styles.bar}>
      <Touchable
        aria-label="Search places"
        style={styles.field}
        onPress={() => dispatch(openSheet({ name: 'search' }))}
      >
        <Icon name="magnify" size={24} color={colors.mutedText} />
        <AppText color={colors.mutedText} numberOfLines={1} style={styles.placeholder}>
          Search places
        </AppText>
      </Touchable>
      <AccountButton />
    </Row>
  );
}

/** Replaces the search bar, which is hidden while a panel is active. */
export function SearchChip({ hasPanel }) {
  const dispatch = useDispatch();
  if (!hasPanel) return null;
  return (
    <Chip
      isFloating
      isIconOnly
      icon="magnify"
      label="Search"
      onPress={() => dispatch(openSheet({ name: 'search' }))}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingRight: 2,
    borderRadius: radii.round,
    backgroundColor: colors.bar,
    ...shadows.floating,
  },
  field: {
    flex: 1,
    minHeight: sizes.mapButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
  placeholder: { flex: 1, fontSize: 16 },
  guestAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});
