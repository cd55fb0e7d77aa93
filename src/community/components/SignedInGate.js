import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { selectUserId } from '../../account/accountSlice.js';
import { GuestState } from '../../account/components/GuestState.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { Screen } from '../../ui/Screen.js';

/** Renders `children` for a signed-in user, and otherwise an explanation in a Screen. */
export function SignedInGate({ children, ...screenProps }) {
  const { firebase } = useRuntime();
  const userId = useSelector(selectUserId);
  if (firebase && userId) return <Fragment key={userId}>{children}</Fragment>;
  return (
    <Screen {...screenProps}>
      {firebase ? (
        <GuestState
          icon="forum-outline"
          title="Know before you go"
          message="Sign in to find routes, trail conditions and tips from people nearby, and to post your own."
        />
      ) : (
        <EmptyState
          icon="forum-outline"
          title="Community is unavailable"
          message="This version of Headland is not connected to a server. Maps and recording still work."
        />
      )}
    </Screen>
  );
}
