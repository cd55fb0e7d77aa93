import { EmptyState } from '../../ui/EmptyState.js';
import { CircleEntryButton } from './CircleEntryButton.js';
import { CreateCircleSheet } from './CreateCircleSheet.js';
import { JoinCircleSheet } from './JoinCircleSheet.js';

export function NoCircleState() {
  return (
    <EmptyState
      icon="account-group"
      title="See where everyone is"
      message="See each other on the trail, the water or the road, in a private circle of up to 12."
    >
      <CircleEntryButton Sheet={CreateCircleSheet} icon="plus" label="Create a circle" />
      <CircleEntryButton
        Sheet={JoinCircleSheet}
        variant="secondary"
        icon="key-outline"
        label="Join with a code"
      />
    </EmptyState>
  );
}
