/**
 * A digest of the shapes of all replies, which a test keeps current. The app drops replies that it saved under
 * another, so a new release never draws an old shape.
 */
export const REPLY_VERSION = 'f30342499f51';
