import { useSyncExternalStore } from 'react';
import { createStore, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';

/**
 * Follows a value that lives outside React. When a covered screen wakes, React 19.2 looks for missed changes only
 * if the last render gave it a new reader, so this gives it one every time.
 */
export function useLiveValue<Value>(subscribe: (check: () => void) => () => void, read: () => Value): Value {
  'use no memo';
  return useSyncExternalStore(subscribe, () => read());
}

/** A zustand store whose hook is `useLiveValue`. */
export function sharedState<State>(initial: StateCreator<State>): UseBoundStore<StoreApi<State>> {
  const store = createStore(initial);
  const useSlice = (select = (state: State): unknown => state): unknown =>
    useLiveValue(store.subscribe, () => select(store.getState()));
  return Object.assign(useSlice, store) as UseBoundStore<StoreApi<State>>;
}
