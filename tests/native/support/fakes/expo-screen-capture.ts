const keys = new Set();

/** Android leaves a secure window out of its recent-apps picture. It is secure while any key asks for that. */
export const appWindow = {
  get isSecure() {
    return keys.size > 0;
  },
};

export async function preventScreenCaptureAsync(key = 'default') {
  keys.add(key);
}

export async function allowScreenCaptureAsync(key = 'default') {
  keys.delete(key);
}

export function reset() {
  keys.clear();
}
