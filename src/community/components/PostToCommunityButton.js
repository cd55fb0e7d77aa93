import { IconButton } from '../../ui/IconButton.js';
import { useRuntime } from '../../ui/runtimeContext.js';

export function PostToCommunityButton({ record }) {
  const { navigator } = useRuntime();
  return (
    <IconButton
      variant="square"
      icon="forum-outline"
      label="Post to community"
      onPress={() => navigator.openScreen('PostEditor', { recordId: record.id })}
    />
  );
}
