import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '../../account/accountSlice.js';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { createPublishedLine } from '../../geo/publishedLine.js';
import { PublishedLinePreview } from '../../map/components/PublishedLinePreview.js';
import { AppText } from '../../ui/AppText.js';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAction } from '../../ui/useAction.js';
import { ActiveLink } from './ActiveLink.js';
import { createShareLink } from './shareLinks.js';

const describeFailure = (error) =>
  error.details?.reason === 'recordNotFound'
    ? 'This needs to sync before it can be shared. Try again once it shows as synced.'
    : 'The link could not be created. Check your connection and try again.';

function NewLink({ record, points }) {
  const runtime = useRuntime();
  const isOnline = useSelector(selectIsOnline);
  const [hidesEnds, setHidesEnds] = useState(record.kind === 'track');
  const publishedPoints = useMemo(
    () => createPublishedLine(points, { hidesEnds }),
    [points, hidesEnds],
  );
  const [createLink, isCreating] = useAction(
    () => createShareLink(runtime, record, publishedPoints),
    describeFailure,
  );
  return (
    <>
      <AppText variant="secondary">
        Anyone with the link sees the name, this line and its elevation, but never dates or times.
      </AppText>
      <PublishedLinePreview
        record={record}
        points={points}
        hidesEnds={hidesEnds}
        onHidesEndsChange={setHidesEnds}
      />
      {isOnline ? (
        <Button
          icon="link-variant"
          label="Create link"
          disabled={publishedPoints.length === 0}
          isLoading={isCreating}
          onPress={createLink}
        />
      ) : (
        <Banner
          icon="cloud-off-outline"
          title="You’re offline"
          message="The link needs a copy of this line online, so it has to wait for a connection."
        />
      )}
    </>
  );
}

export function ShareLinkContent({ record, points, onClose }) {
  const { firebase, navigator } = useRuntime();
  const user = useSelector(selectUser);

  function openSignIn() {
    onClose();
    navigator.openScreen('SignIn');
  }

  if (!firebase?.functionsUrl) {
    return (
      <EmptyState
        icon="link-variant-off"
        message="Links aren’t available in this version of Headland. Export a GPX file instead."
      />
    );
  }
  if (!user) {
    return (
      <EmptyState
        icon="link-variant"
        message={`Sign in to send this ${record.kind} as a link that friends can open, with or without the app.`}
      >
        <Button icon="email-outline" label="Sign in" onPress={openSignIn} />
      </EmptyState>
    );
  }
  return record.shareId ? (
    <ActiveLink record={record} onRevoked={onClose} />
  ) : (
    <NewLink record={record} points={points} />
  );
}
