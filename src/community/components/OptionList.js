import { View } from 'react-native';
import { ListCard } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

/** A card of radio rows. `options` is a list of `{ value, label }`. */
export function OptionList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              title={option.label}
              trailing={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? colors.primaryText : colors.mutedText}
                />
              }
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </ListCard>
    </View>
  );
}
