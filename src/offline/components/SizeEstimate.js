import { View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { FieldError } from '../../ui/TextField.js';
import { colors } from '../../ui/theme.js';
import { FAILURES } from '../downloadFailures.js';
import { formatBytes } from '../formatArea.js';

/** `plan` is the result of useDownloadPlan. */
export function SizeEstimate({ plan: { estimatedBytes, refusal }, detail }) {
  return (
    <View>
      <Row style={[layoutStyles.spread, layoutStyles.wrap]}>
        <AppText variant="smallStat" color={refusal ? colors.dangerText : colors.text}>
          {`About ${formatBytes(estimatedBytes)}`}
        </AppText>
        <AppText variant="secondary">{detail}</AppText>
      </Row>
      <FieldError error={FAILURES[refusal]?.message} />
    </View>
  );
}
