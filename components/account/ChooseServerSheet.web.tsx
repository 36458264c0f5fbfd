/** The web app has no server to choose, so its bundle is spared the code that checks addresses. */
export function ChooseServerSheet(): null {
  return null;
}
