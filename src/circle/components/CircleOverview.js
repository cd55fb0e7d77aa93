import { useSelector } from 'react-redux';
import { MAX_MEMBER_COUNT } from '../../../functions/circle/circleSchemas.js';
import { ListCard } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { SectionHeader } from '../../ui/SectionHeader.js';
import { colors } from '../../ui/theme.js';
import { selectOtherMembers } from '../circleSlice.js';
import { usePositionDemand } from '../hooks/usePositionDemand.js';
import { CircleMap } from './CircleMap.js';
import { MemberRow } from './MemberRow.js';
import { SharingCard } from './SharingCard.js';

export function CircleOverview({ circle }) {
  const { navigator } = useRuntime();
  const members = useSelector(selectOtherMembers);
  usePositionDemand();
  return (
    <>
      <CircleMap />
      <SharingCard circleId={circle.id} />
      <SectionHeader title="Members" detail={`${circle.memberIds.length} of ${MAX_MEMBER_COUNT}`} />
      <ListCard>
        {members.map((member) => (
          <MemberRow key={member.userId} member={member} />
        ))}
        {members.length === 0 && (
          <ListRow
            icon="account-plus-outline"
            iconColor={colors.primaryText}
            title="It's just you so far"
            subtitle="Send someone an invite code"
            onPress={() => navigator.openScreen('Invite')}
          />
        )}
      </ListCard>
    </>
  );
}
