import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.js';
import { colors, fonts, radii } from './theme.js';

function getUserColor(userId) {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return colors.avatars[checksum % colors.avatars.length];
}

/** The initial of `name` on a colour derived from `userId`, unless `color` is given. */
export function Avatar({ name, userId, color = getUserColor(userId), size = 40, style }) {
  const fontSize = Math.max(12, size * 0.4);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: color }, style]}
    >
      <AppText
        allowFontScaling={false}
        style={{ fontFamily: fonts.bold, fontSize, lineHeight: fontSize * 1.25 }}
      >
        {[...name.trim()][0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
