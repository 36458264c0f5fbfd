const listeners = new Set();
let shouldProbe = () => true;

const stateNow = () => ({
  type: connectivity.isConnected ? 'wifi' : 'none',
  isConnected: connectivity.isConnected,
  isInternetReachable: connectivity.isConnected,
  details: null,
});

export const connectivity = {
  isConnected: true,
  /** Going offline also fails every call to the server. */
  set(isConnected) {
    connectivity.isConnected = isConnected;
    for (const listener of [...listeners]) listener(stateNow());
  },
};

function refuseProbe() {
  if (shouldProbe()) throw new Error('netinfo would now probe a Google address. Configure that away first.');
}

export default {
  configure({ reachabilityShouldRun }) {
    shouldProbe = reachabilityShouldRun ?? shouldProbe;
    // The library makes a new state object here, which drops earlier listeners.
    listeners.clear();
  },
  async fetch() {
    refuseProbe();
    return stateNow();
  },
  addEventListener(listener) {
    refuseProbe();
    listeners.add(listener);
    listener(stateNow());
    return () => listeners.delete(listener);
  },
};

export function reset() {
  connectivity.isConnected = true;
}
