import { AppState } from 'react-native';

export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
