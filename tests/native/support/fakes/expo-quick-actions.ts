let listener = null;
let unheard = null;

/** The menu under the app's icon on iOS, with the library as patched: the action that starts the app waits for a listener. */
export const iconMenu = {
  choose(id) {
    if (listener) listener({ id });
    else unheard = id;
  },
  forgetApp: () => (listener = null),
};

export function addListener(handler) {
  listener = handler;
  if (unheard) iconMenu.choose(unheard);
  unheard = null;
}

export function reset() {
  unheard = null;
}
