import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { useRuntime } from '../../ui/runtimeContext.js';

/** Tells a guest what signing in adds. Sign-in returns to the same screen. */
export function GuestState(props) {
  const { navigator } = useRuntime();
  return (
    <EmptyState {...props}>
      <Button icon="email-outline" label="Sign in" onPress={() => navigator.openScreen('SignIn')} />
    </EmptyState>
  );
}
