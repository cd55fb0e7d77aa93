import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useUnits } from '../../ui/useUnits.js';
import { formatDimensions, formatLayerTitles } from '../formatArea.js';
import { AreaActions } from './AreaActions.js';
import { AreaStatus } from './AreaStatus.js';

export const AreaCard = memo(function AreaCard({ area }) {
  const { navigator } = useRuntime();
  const units = useUnits();
  return (
    <Card style={styles.stack}>
      <Touchable
        style={styles.stack}
        onPress={() => navigator.openScreen('OfflineArea', { areaId: area.id })}
      >
        <Row gap={spacing.md}>
          <View style={styles.badge}>
            <Icon name="map-outline" size={24} color={colors.primaryText} />
          </View>
          <View style={layoutStyles.fill}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {area.name}
            </AppText>
            <AppText variant="secondary" numberOfLines={2}>
              {`${formatDimensions(area.bbox, units)} · ${formatLayerTitles(area.layers)}`}
            </AppText>
          </View>
          <Icon name="chevron-right" color={colors.mutedText} />
        </Row>
        <AreaStatus area={area} />
      </Touchable>
      {area.state !== 'ready' && <AreaActions area={area} isCompact />}
    </Card>
  );
});

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  badge: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
});
