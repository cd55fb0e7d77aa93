import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { floatingCardStyle } from '../../ui/floatingCardStyle.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { OfflineLine } from '../../ui/OfflineLine.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { colors, sizes, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';

function FailureLine({ data: { updatedAtMs, retryLoad }, subject }) {
  return (
    <Touchable aria-label={`Retry loading ${subject}`} style={styles.retry} onPress={retryLoad}>
      <Row>
        <IconLabel
          icon="alert-outline"
          color={colors.warning}
          label={`Could not ${updatedAtMs ? 'update' : 'load'} ${subject}`}
          style={layoutStyles.shrink}
        />
        <AppText variant="label" color={colors.primaryText}>
          Retry
        </AppText>
      </Row>
    </Touchable>
  );
}

function renderLine({ data, subject, hint }) {
  switch (data.status) {
    case 'notConfigured':
      return (
        <IconLabel icon="information-outline" label={`This app has no source for ${subject}`} />
      );
    case 'loading':
      return <IconLabel icon="progress-clock" label={`Loading ${subject}…`} />;
    case 'failed':
      return <FailureLine data={data} subject={subject} />;
    case 'offline':
      return data.updatedAtMs ? (
        <OfflineLine updatedAtMs={data.updatedAtMs} />
      ) : (
        <IconLabel
          icon="cloud-off-outline"
          color={colors.warning}
          label={`Offline — no saved ${subject} here`}
        />
      );
    default:
      return hint ? <IconLabel icon="information-outline" label={hint} /> : null;
  }
}

/**
 * One line on the state of an overlay's `data`, or `hint` when that is ready. `subject` is a noun,
 * such as "radar"; `isFloating` is the form drawn over the map.
 */
export function OverlayStatus({ isFloating, ...props }) {
  const line = renderLine(props);
  return line && <View style={isFloating && styles.floating}>{line}</View>;
}

const styles = StyleSheet.create({
  floating: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    ...floatingCardStyle,
  },
  retry: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm, justifyContent: 'center' },
});
