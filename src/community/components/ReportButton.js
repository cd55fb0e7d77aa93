import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUserId } from '../../account/accountSlice.js';
import { showNotice } from '../../core/noticeSlice.js';
import { AppText } from '../../ui/AppText.js';
import { Button } from '../../ui/Button.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { ModalSheet } from '../../ui/Sheet.js';
import { colors } from '../../ui/theme.js';
import { useAction } from '../../ui/useAction.js';
import { selectHasReport } from '../communitySlice.js';
import { describeReportFailure } from '../failureMessages.js';
import { REPORT_REASONS } from '../postSchema.js';
import { getReportId } from '../services/postDocuments.js';
import { OptionList } from './OptionList.js';

function ReportSheet({ postId, onClose }) {
  const { posts } = useRuntime();
  const dispatch = useDispatch();
  const [reason, setReason] = useState(null);
  const [sendReport, isSending] = useAction(async () => {
    await posts.reportPost(postId, reason);
    dispatch(showNotice('Report sent. Thank you.'));
    onClose();
  }, describeReportFailure);

  return (
    <ModalSheet title="Report this post" onClose={onClose}>
      <AppText color={colors.mutedText}>The author will not know who reported it.</AppText>
      <OptionList label="Reason" options={REPORT_REASONS} value={reason} onChange={setReason} />
      <Button
        label="Send report"
        disabled={reason === null}
        isLoading={isSending}
        onPress={sendReport}
      />
    </ModalSheet>
  );
}

export function ReportButton({ postId }) {
  const [isOpen, setIsOpen] = useState(false);
  const hasReported = useSelector((state) =>
    selectHasReport(state, getReportId(postId, selectUserId(state))),
  );
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={hasReported ? 'flag' : 'flag-outline'}
        label={hasReported ? 'Reported' : 'Report'}
        disabled={hasReported}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportSheet postId={postId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
