import { useMemo, useState } from 'react';
import { createLinePreview } from '../../../geo/linePreview.js';
import { ListCard } from '../../../ui/Card.js';
import { formatDistance, formatNumber } from '../../../ui/formatUnits.js';
import { Icon } from '../../../ui/Icon.js';
import { LineThumbnail } from '../../../ui/LineThumbnail.js';
import { ListRow } from '../../../ui/ListRow.js';
import { colors } from '../../../ui/theme.js';
import { useUnits } from '../../../ui/useUnits.js';

const PAGE_SIZE = 20;
const KINDS = {
  track: { label: 'Track', color: colors.recording },
  route: { label: 'Route', color: colors.primaryText },
};

/** Returns the props that make a ListRow a checkbox. */
export function getCheckboxProps(isChecked) {
  return {
    role: 'checkbox',
    'aria-checked': isChecked,
    trailing: (
      <Icon
        name={isChecked ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline'}
        size={24}
        color={isChecked ? colors.primaryText : colors.mutedText}
      />
    ),
  };
}

function LineRow({ line, ...props }) {
  const units = useUnits();
  const preview = useMemo(() => createLinePreview(line.points), [line]);
  const { label, color } = KINDS[line.kind];
  return (
    <ListRow
      title={line.name}
      subtitle={`${label} · ${formatDistance(line.distanceM, units)}`}
      leading={<LineThumbnail preview={preview} color={color} size={48} />}
      {...props}
    />
  );
}

/** Lists a file's lines a page at a time. With the Set `selectedLines`, the rows are checkboxes. */
export function LineList({ lines, selectedLines, onLinePress }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <ListCard>
      {lines.slice(0, visibleCount).map((line, index) => (
        <LineRow
          key={index}
          line={line}
          onPress={() => onLinePress(line)}
          {...(selectedLines && getCheckboxProps(selectedLines.has(line)))}
        />
      ))}
      {lines.length > visibleCount && (
        <ListRow
          title="Show more"
          titleColor={colors.primaryText}
          subtitle={`${formatNumber(lines.length - visibleCount)} more in this file`}
          trailing={<Icon name="chevron-down" color={colors.mutedText} />}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
