import { AppState } from 'react-native';

const listeners = new Set();

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  for (const { listener } of [...listeners]) listener(state);
}

export function resetAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    const entry = { listener };
    if (type === 'change') listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  };
}
