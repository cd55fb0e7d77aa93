import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { showNotice } from '../../core/noticeSlice.js';
import { AppText } from '../../ui/AppText.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { formatTimestamp } from '../../ui/formatTime.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { useAction } from '../../ui/useAction.js';
import { formatInviteMessage } from '../circleMessages.js';
import { useCircleFunction } from '../hooks/useCircleFunction.js';

function ReplaceCodeSheet({ circle, onClose }) {
  const [createInvite, isCreating] = useCircleFunction('createInvite', onClose);
  return (
    <ConfirmSheet
      title={`Replace ${circle.inviteCode}?`}
      message="The current code stops working, also for the people who already have it."
      confirmLabel="Replace code"
      isLoading={isCreating}
      onConfirm={() => createInvite({ circleId: circle.id })}
      onClose={onClose}
    />
  );
}

/** The circle's live code and the ways to pass it on. */
export function InviteCode({ circle, nowMs }) {
  const { clipboard, sharing } = useRuntime().platform;
  const dispatch = useDispatch();
  const [isReplacing, setIsReplacing] = useState(false);
  const characters = [...circle.inviteCode];
  const [shareCode] = useAction(
    () => sharing.shareText(formatInviteMessage(circle.name, circle.inviteCode)),
    'The code could not be shared.',
  );
  const [copyCode] = useAction(async () => {
    await clipboard.copyText(circle.inviteCode);
    dispatch(showNotice('Code copied'));
  }, 'The code could not be copied.');

  return (
    <>
      <Card style={styles.card}>
        <AppText variant="rowTitle" style={layoutStyles.centeredText}>
          {`Invite someone to ${circle.name}`}
        </AppText>
        <Row accessible aria-label={`Code ${characters.join(' ')}`} testID="invite-code" gap={6}>
          {characters.map((character, index) => (
            <View key={index} style={styles.character}>
              <AppText variant="screenTitle" maxFontSizeMultiplier={1.2}>
                {character}
              </AppText>
            </View>
          ))}
        </Row>
        <IconLabel
          icon="clock-outline"
          label={`Works until ${formatTimestamp(circle.inviteExpiresAtMs, nowMs)}`}
          style={styles.expiry}
        />
      </Card>
      <Button icon="export-variant" label="Share code" onPress={shareCode} />
      <Row>
        <Button
          variant="secondary"
          icon="content-copy"
          label="Copy"
          style={layoutStyles.fill}
          onPress={copyCode}
        />
        <Button
          variant="secondary"
          icon="refresh"
          label="New code"
          style={layoutStyles.fill}
          onPress={() => setIsReplacing(true)}
        />
      </Row>
      <IconLabel
        icon="shield-account-outline"
        label="Anyone with this code can join and see where the members are. Send it only to people you trust."
      />
      {isReplacing && <ReplaceCodeSheet circle={circle} onClose={() => setIsReplacing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  character: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.raised,
  },
  expiry: { justifyContent: 'center' },
});
