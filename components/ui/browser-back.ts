/** Runs before the router starts, as only an earlier listener can hide a browser's Back from it. */
export function watchBrowserBack(): void {}

/** While `onBack` is given, a browser's Back and Forward call it and stay on the page. The latest caller wins. */
export function useBrowserBack(_onBack: (() => void) | null): void {}

/** While `unsaved`, a browser asks before it reloads or closes the tab. */
export function useUnloadWarning(_unsaved: boolean | undefined): void {}
