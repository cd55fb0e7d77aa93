import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { Screen } from '../ui/Screen.js';
import { colors, spacing } from '../ui/theme.js';
import { selectFeedStatus } from './communitySlice.js';
import { FeedFilters } from './components/FeedFilters.js';
import { FeedList } from './components/FeedList.js';
import { SignedInGate } from './components/SignedInGate.js';

const TITLE = 'Community';

function HeaderActions() {
  const { navigator } = useRuntime();
  const isLoading = useSelector(selectFeedStatus) === 'loading';
  return (
    <Row gap={spacing.md}>
      {isLoading && <ActivityIndicator aria-label="Updating posts" color={colors.mutedText} />}
      <Button
        isCompact
        icon="plus"
        label="Post"
        onPress={() => navigator.openScreen('PostEditor')}
      />
    </Row>
  );
}

export function CommunityScreen() {
  return (
    <SignedInGate title={TITLE} isTabRoot>
      <Screen title={TITLE} isTabRoot isScrollable={false} headerAction={<HeaderActions />}>
        <FeedFilters />
        <FeedList />
      </Screen>
    </SignedInGate>
  );
}
