/** The page shows the logo for as long as the app has drawn nothing. */
export function hideSplash(): void {}
