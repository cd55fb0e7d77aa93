import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { showNotice } from '../../core/noticeSlice.js';
import { AppText } from '../../ui/AppText.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { LineThumbnail } from '../../ui/LineThumbnail.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, spacing } from '../../ui/theme.js';
import { useAction } from '../../ui/useAction.js';
import { getShareUrl, revokeShareLink } from './shareLinks.js';

function RevokeConfirmation({ record, onRevoked, onCancel }) {
  const runtime = useRuntime();
  const dispatch = useDispatch();
  const [revokeLink, isRevoking] = useAction(async () => {
    await revokeShareLink(runtime, record);
    onRevoked();
    dispatch(showNotice('The link no longer works'));
  }, 'The link still works. Check your connection and try again.');
  return (
    <>
      <AppText color={colors.mutedText}>
        The link to “{record.name}” will stop working for everyone. Copies that people have already
        saved stay with them.
      </AppText>
      <Button variant="danger" label="Turn off link" isLoading={isRevoking} onPress={revokeLink} />
      <Button variant="secondary" label="Keep sharing" onPress={onCancel} />
    </>
  );
}

/** Sends, copies or revokes the link of a shared record. */
export function ActiveLink({ record, onRevoked }) {
  const { firebase, platform } = useRuntime();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [isConfirming, setIsConfirming] = useState(false);
  const url = getShareUrl(firebase, record.shareId);
  const [sendLink] = useAction(
    () => platform.sharing.shareText(`${record.name}\n${url}`),
    'The link could not be sent. Copy it instead.',
  );
  const [copyLink] = useAction(async () => {
    await platform.clipboard.copyText(url);
    dispatch(showNotice('Link copied'));
  }, 'The link could not be copied.');

  if (isConfirming) {
    return (
      <RevokeConfirmation
        record={record}
        onRevoked={onRevoked}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }
  const isTrack = record.kind === 'track';
  return (
    <>
      <Card>
        <Row gap={spacing.md}>
          <LineThumbnail
            preview={record.preview}
            color={isTrack ? colors.recording : colors.primaryText}
          />
          <View style={styles.summary}>
            <AppText variant="rowTitle" numberOfLines={1}>
              {record.name}
            </AppText>
            <IconLabel icon="earth" iconColor={colors.success} label="Anyone with the link" />
            <AppText variant="secondary" color={colors.primaryText} numberOfLines={1}>
              {url}
            </AppText>
          </View>
        </Row>
      </Card>
      {!isTrack && (
        <AppText variant="secondary">The link shows the line as it was when you shared it.</AppText>
      )}
      <Row>
        <Button icon="send" label="Send link" style={layoutStyles.fill} onPress={sendLink} />
        <Button
          variant="secondary"
          icon="content-copy"
          label="Copy link"
          style={layoutStyles.fill}
          onPress={copyLink}
        />
      </Row>
      {isOnline ? (
        <Button variant="danger" label="Stop sharing" onPress={() => setIsConfirming(true)} />
      ) : (
        <IconLabel
          icon="cloud-off-outline"
          color={colors.warning}
          label="You’re offline. Turning the link off needs a connection."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, gap: 2 } });
