import { useRuntime } from './runtimeContext.js';

/** Renders, with `props`, the components that features list under `slots[name]`. */
export function Slot({ name, ...props }) {
  return useRuntime()
    .features.flatMap((feature) => feature.slots?.[name] ?? [])
    .map((Component, index) => <Component key={index} {...props} />);
}
