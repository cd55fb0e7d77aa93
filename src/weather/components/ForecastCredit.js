import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, sizes, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useAction } from '../../ui/useAction.js';

const CREDITS_BY_PROVIDER = {
  nws: 'Forecast by the National Weather Service',
  openMeteo: 'Weather data by Open-Meteo.com',
};

/** Names the forecast's provider, as a link when it has a `creditUrl`. */
export function ForecastCredit({ forecast: { provider, creditUrl } }) {
  const { links } = useRuntime().platform;
  const [openCredit] = useAction(() => links.openUrl(creditUrl), 'The link could not be opened.');
  const credit = CREDITS_BY_PROVIDER[provider];
  if (!creditUrl) return <AppText variant="caption">{credit}</AppText>;
  return (
    <Touchable role="link" style={styles.link} onPress={openCredit}>
      <AppText variant="caption" color={colors.primaryText}>
        {credit}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, marginVertical: -spacing.md, justifyContent: 'center' },
});
