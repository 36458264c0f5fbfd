/** A phone gets a new release with a new build of the app. */
export function followReleases(): void {}
