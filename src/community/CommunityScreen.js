import { Button } from '../ui/Button.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { FeedFilters } from './components/FeedFilters.js';
import { FeedList } from './components/FeedList.js';
import { SignedInGate } from './components/SignedInGate.js';

const TITLE = 'Community';

export function CommunityScreen() {
  const { navigator } = useRuntime();
  const postButton = (
    <Button isCompact icon="plus" label="Post" onPress={() => navigator.openScreen('PostEditor')} />
  );
  return (
    <SignedInGate title={TITLE} isTabRoot>
      <Screen title={TITLE} isTabRoot isScrollable={false} headerAction={postButton}>
        <FeedFilters />
        <FeedList />
      </Screen>
    </SignedInGate>
  );
}
