import { AppText } from '../../ui/AppText.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { colors } from '../../ui/theme.js';
import { formatBytes } from '../formatArea.js';

/** `plan` is the result of useDownloadPlan; `caption` appears opposite the size. */
export function SizeEstimate({ plan: { estimatedBytes, refusal }, caption }) {
  return (
    <Row style={layoutStyles.spread}>
      <AppText variant="smallStat" color={refusal ? colors.dangerText : colors.text}>
        {`About ${formatBytes(estimatedBytes)}`}
      </AppText>
      <AppText variant="secondary" numberOfLines={1} style={layoutStyles.shrink}>
        {caption}
      </AppText>
    </Row>
  );
}
