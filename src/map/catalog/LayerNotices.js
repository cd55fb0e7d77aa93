import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../ui/AppText.js';
import { floatingCardStyle } from '../../ui/floatingCardStyle.js';
import { Icon } from '../../ui/Icon.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, sizes, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { selectTopSheet } from '../mapSlice.js';
import { selectLayerNotices } from './selectLayerNotices.js';

// More notices would cover the map that they describe.
const MAX_NOTICE_COUNT = 2;

const haveSameContent = (a, b) => JSON.stringify(a) === JSON.stringify(b);

function LayerNotice({ icon, message, actionLabel, action }) {
  const dispatch = useDispatch();
  return (
    <Row style={styles.notice}>
      <Icon name={icon} size={18} color={colors.warning} />
      <View accessible role="status" style={[layoutStyles.shrink, styles.message]}>
        <AppText variant="secondary" color={colors.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable aria-label={actionLabel} style={styles.action} onPress={() => dispatch(action)}>
          <AppText variant="label" color={colors.primaryText}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

/** Says why a layer is missing from the main map, and carries the base map's warning. */
export function LayerNotices() {
  const { tileSources } = useRuntime();
  const notices = useSelector(
    (state) => selectLayerNotices(state, tileSources).slice(0, MAX_NOTICE_COUNT),
    haveSameContent,
  );
  return notices.map((notice) => <LayerNotice key={notice.message} {...notice} />);
}

/** The same notices while a sheet is open, when the map hides its banners. */
export function LayerNoticesAboveSheet() {
  const hasSheet = useSelector((state) => selectTopSheet(state) !== null);
  return hasSheet && <LayerNotices />;
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    ...floatingCardStyle,
  },
  message: { paddingVertical: spacing.sm },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
