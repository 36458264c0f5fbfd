/** The links that record a tap: `/in`, `/out` and `/toggle`, on the web and under the app's own scheme. */

/** As in app.json. */
export const APP_LINK_ROOT = 'alignertracker://';

export const LINK_ACTIONS = ['in', 'out', 'toggle'] as const;

export type LinkAction = (typeof LINK_ACTIONS)[number];

/** The server adds this query to a link that another site sent the wearer to. */
export const ASK_FIRST = '?ask';

/** Takes a path or one of the app's own links. People type these into other apps, so case and stray slashes do not matter. */
export function linkActionOf(link: string): LinkAction | null {
  const [path] = link.trim().toLowerCase().replace(APP_LINK_ROOT, '').split(/[?#]/);
  const name = path.split('/').filter(Boolean).join('/');
  return LINK_ACTIONS.find((action) => action === name) ?? null;
}
