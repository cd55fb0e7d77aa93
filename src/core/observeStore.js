/** Calls `listener(value, previousValue)` after each change of the selected value. */
export function observeStore(store, selectValue, listener) {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) listener(currentValue, previousValue);
  });
}
