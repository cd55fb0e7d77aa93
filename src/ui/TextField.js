import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { layoutStyles, Row } from './Row.js';
import { SheetContext } from './Sheet.js';
import { colors, fonts, radii, sizes, spacing } from './theme.js';

function InputBox({ leading, trailing, hasError, style, onBlur, ...props }) {
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Row style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <Input
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.mutedText}
        selectionColor={colors.primaryText}
        // iOS keeps the caret above the keyboard only if the input itself does not scroll.
        scrollEnabled={StyleSheet.flatten(style)?.maxHeight !== undefined}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...props}
      />
      {trailing}
    </Row>
  );
}

/** A labelled input with its `error` below it. `hint` appears opposite the label. */
export function TextField({ label, hint, error, ...props }) {
  return (
    <View style={styles.field}>
      <Row style={layoutStyles.spread}>
        <AppText variant="label" color={colors.mutedText}>
          {label}
        </AppText>
        {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
      </Row>
      <InputBox aria-label={label} hasError={Boolean(error)} {...props} />
      <FieldError error={error} />
    </View>
  );
}

export function FieldError({ error }) {
  if (!error) return null;
  return (
    <AppText role="alert" variant="secondary" color={colors.dangerText}>
      {error}
    </AppText>
  );
}

export function SearchField({ placeholder, value, onChangeText, ...props }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      color={colors.mutedText}
      style={styles.clear}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <InputBox
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" color={colors.mutedText} />}
      trailing={value ? clearButton : null}
      style={styles.search}
      onChangeText={onChangeText}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
  search: { minHeight: sizes.touchTarget },
  clear: { marginRight: -spacing.md },
});
