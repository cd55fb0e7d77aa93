import { showNotice } from '../../core/noticeSlice.js';
import { getEndPositions } from '../../geo/line.js';
import { Button } from '../../ui/Button.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAction } from '../../ui/useAction.js';
import { FollowButton } from './FollowButton.js';

/**
 * Follows or saves a published `line`: `{ name, points, activity? }`. It has no times, so its copy
 * is a route, whose id goes to `onSaved`.
 */
export function PublishedLineActions({ line, onSaved }) {
  const { library, store } = useRuntime();
  const [saveRoute, isSaving] = useAction(async () => {
    const { name, points } = line;
    const fields = { kind: 'route', source: 'community', name, waypoints: getEndPositions(points) };
    const { id } = await library.createRecord(fields, points);
    store.dispatch(showNotice('Saved to your tracks'));
    onSaved(id);
  }, 'The route could not be saved. Free some space on this phone and try again.');

  return (
    <Row>
      <FollowButton line={line} style={layoutStyles.fill} />
      <Button
        variant="secondary"
        icon="bookmark-plus-outline"
        label="Save as route"
        isLoading={isSaving}
        style={layoutStyles.shrink}
        onPress={saveRoute}
      />
    </Row>
  );
}
