/** Android leaves a secure window out of its recent-apps picture. */
export const appWindow = { isSecure: false };

export async function preventScreenCaptureAsync() {
  appWindow.isSecure = true;
}

export async function allowScreenCaptureAsync() {
  appWindow.isSecure = false;
}

export function reset() {
  appWindow.isSecure = false;
}
