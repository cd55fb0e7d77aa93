import { useState } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { selectLocationProblem, selectPermission } from './locationSlice.js';

// The background prompt follows the foreground one, and is offered once per process.
const runtimesWithBackgroundOffer = new WeakSet();

/**
 * Gives the reason before each system prompt. Render `permissionSheet`; `requestLocation()`
 * resolves true when precise location is usable. Without `backgroundReason` it does not ask for
 * the "always" permission.
 */
export function useLocationRequest({ reason, backgroundReason }) {
  const runtime = useRuntime();
  const { location, store } = runtime;
  const [prompt, setPrompt] = useState(null);

  async function offerPermission(scope, texts) {
    const isAccepted = await new Promise((resolve) => setPrompt({ texts, resolve }));
    setPrompt(null);
    if (isAccepted) await location.requestPermission(scope);
  }

  async function requestLocation() {
    await location.refreshPermission();
    if (selectLocationProblem(store.getState()) === 'undetermined') {
      await offerPermission('foreground', { title: 'Allow location', message: reason });
    }
    if (selectLocationProblem(store.getState()) !== null) return false;
    const needsBackground =
      backgroundReason && selectPermission(store.getState()).level !== 'always';
    if (needsBackground && !runtimesWithBackgroundOffer.has(runtime)) {
      runtimesWithBackgroundOffer.add(runtime);
      await offerPermission('background', {
        title: 'Keep going with the screen off',
        message: `${backgroundReason} On the next screen, allow location all the time.`,
      });
    }
    return true;
  }

  const permissionSheet = prompt && (
    <ConfirmSheet
      key={prompt.texts.title}
      {...prompt.texts}
      variant="primary"
      confirmLabel="Continue"
      cancelLabel="Not now"
      onConfirm={() => prompt.resolve(true)}
      onClose={() => prompt.resolve(false)}
    />
  );
  return { requestLocation, permissionSheet };
}
