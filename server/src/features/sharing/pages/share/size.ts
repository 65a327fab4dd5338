export const SHARE_PICTURE = { width: 1200, height: 630 };
