/**
 * A digest of the shapes of all replies, which a test keeps current. The app drops replies that it saved under
 * another, so a new release never draws an old shape.
 */
export const REPLY_VERSION = 'a883407c3d49';
