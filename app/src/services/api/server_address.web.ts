/** The server that served the page, except under Metro, which has a port of its own. */
export const serverAddress: string = __DEV__
  ? `http://${location.hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 4600}`
  : location.origin;
