import Constants from 'expo-constants';

const metroHost = Constants.expoConfig?.hostUri?.split(':')[0];

/** A build is given its server. Under Metro, the server is on the machine that serves the code. */
export const serverAddress: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ||
  `http://${metroHost ?? 'localhost'}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 4600}`;
