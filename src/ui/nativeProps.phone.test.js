import { PortalProvider } from '@gorhom/portal';
import { render, screen } from '@testing-library/react-native';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from './AppText.js';
import { ConfirmSheet } from './ConfirmSheet.js';
import { ProgressBar } from './ProgressBar.js';
import { RuntimeContext } from './runtimeContext.js';
import { Slider } from './Slider.js';
import { Stat } from './Stat.js';
import { TextField } from './TextField.js';
import { typography } from './theme.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const getLineHeight = (text) => StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;

test('only the outermost text sets a line height', () => {
  render(
    <AppText variant="stat">
      12 <AppText variant="secondary">km</AppText>
    </AppText>,
  );

  expect(getLineHeight('12 km')).toBe(typography.stat.lineHeight);
  expect(getLineHeight('km')).toBeUndefined();
});

test('a figure that shrinks to fit has no line height', () => {
  render(<Stat label="Distance" value="12 km" />);

  expect(getLineHeight('12 km')).toBeUndefined();
});

test('opening a modal sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const runtime = { platform: { backButton: { subscribe: () => () => {} } } };

  render(
    <RuntimeContext value={runtime}>
      <PortalProvider>
        <ConfirmSheet title="Discard?" message="" confirmLabel="Discard" onClose={() => {}} />
      </PortalProvider>
    </RuntimeContext>,
  );

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the native slider receives its label as accessibilityLabel', () => {
  render(<Slider label="Opacity" value={0.5} onChange={() => {}} />);

  expect(screen.getByLabelText('Opacity').props.accessibilityLabel).toBe('Opacity');
});

test('a progress bar is an accessibility element', () => {
  render(<ProgressBar label="Download" fraction={0.5} />);

  expect(screen.getByRole('progressbar', { name: 'Download' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test.each([
  [undefined, false],
  [{ maxHeight: 100 }, true],
])('a multiline field with style %j has scrollEnabled %s', (style, expected) => {
  render(<TextField multiline label="Note" style={style} />);

  expect(screen.getByLabelText('Note').props.scrollEnabled).toBe(expected);
});
