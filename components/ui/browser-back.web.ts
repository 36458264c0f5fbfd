// Lets a browser's Back close a sheet, as Android's does. The browser takes the step, and this module takes it back.
import { useEffect, useRef } from 'react';

interface Entry {
  index: number;
  url: string;
  sameDocument: boolean;
}

/** The part of the Navigation API that is used here. Safari has it from 26.2. */
interface Navigation {
  /** Firefox can have the API and no entry, and then counts as a browser without it. */
  currentEntry: Entry | null;
  entries(): Entry[];
  addEventListener(type: 'currententrychange', listener: (event: { from: Entry }) => void): void;
}

const { navigation } = window as { navigation?: Navigation };

/** What each open sheet or dialog does on Back, innermost last. */
const holders: (() => void)[] = [];
let place: { state: unknown; url: string };
let returningTo: number | null = null;
/** The history entry that `ensureEarlierEntry` added, if it had to. */
let spareIndex: number | null = null;

/** A browser lets a page refuse only one step in a row, so the step is hidden from the router and undone. */
function undoStep(event: PopStateEvent, from: Entry, { index, url }: Entry): void {
  if (holders.length > 0) returningTo ??= from.index;
  if (returningTo === null) {
    if (index !== spareIndex || from.index !== index + 1 || from.url !== url) return;
    // Landing on the spare entry would look like a press that did nothing.
    event.stopImmediatePropagation();
    return history.back();
  }
  event.stopImmediatePropagation();
  if (index !== returningTo) return history.go(returningTo - index);
  returningTo = null;
  holders.at(-1)?.();
}

/** An older browser does not tell which way the step went, so the place is added to the history again. */
function undoUnknownStep(event: PopStateEvent): void {
  if (holders.length === 0) return;
  event.stopImmediatePropagation();
  history.pushState(place.state, '', place.url);
  holders.at(-1)?.();
}

export function watchBrowserBack(): void {
  let left = navigation?.currentEntry;
  navigation?.addEventListener('currententrychange', ({ from }) => (left = from));
  window.addEventListener('popstate', (event) => {
    const reached = navigation?.currentEntry;
    if (left && reached) undoStep(event, left, reached);
    else undoUnknownStep(event);
  });
}

/** With no earlier entry, Back would leave the app without a word to it. */
function ensureEarlierEntry(): void {
  if (!navigation?.currentEntry || navigation.entries()[navigation.currentEntry.index - 1]?.sameDocument) return;
  spareIndex = navigation.currentEntry.index;
  history.pushState(history.state, '');
}

export function useBrowserBack(onBack: (() => void) | null): void {
  const wanted = onBack !== null;
  const latest = useRef(onBack);
  useEffect(() => {
    latest.current = onBack;
  });
  useEffect(() => {
    if (!wanted) return;
    const holder = (): void => latest.current?.();
    holders.push(holder);
    ensureEarlierEntry();
    place = { state: history.state, url: location.href };
    return () => void holders.splice(holders.indexOf(holder), 1);
  }, [wanted]);
}

export function useUnloadWarning(unsaved: boolean | undefined): void {
  useEffect(() => {
    if (!unsaved) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
