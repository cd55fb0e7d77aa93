import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/IconButton.js';
import { TextField } from '../../ui/TextField.js';
import { colors, spacing } from '../../ui/theme.js';

export function PasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide password' : 'Show password'}
      color={colors.mutedText}
      style={styles.visibility}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      returnKeyType="go"
      trailing={visibilityButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ visibility: { marginRight: -spacing.sm } });
