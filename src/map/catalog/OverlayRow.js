import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../ui/ListRow.js';
import { Slider } from '../../ui/Slider.js';
import { colors, spacing } from '../../ui/theme.js';
import { Toggle } from '../../ui/Toggle.js';
import {
  hideOverlay,
  selectOverlayOpacity,
  setOverlayOpacity,
  showOverlay,
} from './layersSlice.js';

export function OverlayRow({ overlay: { id, title, subtitle, icon, defaultOpacity, Details } }) {
  const dispatch = useDispatch();
  const opacity = useSelector((state) => selectOverlayOpacity(state, id));
  const isOn = opacity !== null;
  const toggleOverlay = () =>
    dispatch(isOn ? hideOverlay(id) : showOverlay({ id, defaultOpacity }));

  return (
    <View>
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        iconColor={isOn ? colors.primaryText : colors.mutedText}
        trailing={<Toggle label={title} value={isOn} onChange={toggleOverlay} />}
      />
      {isOn && (
        <View style={[styles.settings, Details && styles.withDetails]}>
          <Slider
            label={`${title} opacity`}
            value={opacity}
            onChange={(value) => dispatch(setOverlayOpacity({ id, opacity: value }))}
          />
          {Details && <Details />}
        </View>
      )}
    </View>
  );
}

const ROW_ICON_SIZE = 24;

const styles = StyleSheet.create({
  settings: {
    marginTop: -spacing.sm,
    paddingLeft: spacing.lg + ROW_ICON_SIZE + spacing.md,
    paddingRight: spacing.lg,
  },
  withDetails: { paddingBottom: spacing.md },
});
