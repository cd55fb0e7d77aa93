import { act, render, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/helpers/renderApp.js';
import { App } from './App.js';

test('opens the link of a new activity while the runtime keeps running', async () => {
  const runtime = await renderApp();
  screen.unmount();
  runtime.platform.links.getInitialUrl = async () => 'headland://share/abc';

  render(<App runtime={runtime} />);
  await act(() => runtime.ready);

  expect(await screen.findByText('Shared link')).toBeOnTheScreen();
});
