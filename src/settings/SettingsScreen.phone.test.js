import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/helpers/renderApp.js';
import { selectUnits } from '../core/settingsSlice.js';

test("takes the first units from the phone's region", async () => {
  const { store } = await renderApp({ regionUnits: 'imperial' });

  expect(selectUnits(store.getState())).toBe('imperial');
});

test('changes the units', async () => {
  const { store } = await renderApp();

  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Imperial' }));

  expect(selectUnits(store.getState())).toBe('imperial');
});
