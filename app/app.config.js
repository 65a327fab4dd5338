const { withGradleProperties, withMainApplication } = require('expo/config-plugins');

// What app.json cannot say: whatever depends on who builds the app, and for which server.
const { EXPO_PUBLIC_SERVER_URL, EAS_BUILD_PROFILE, EAS_PROJECT_ID, APPLE_MERCHANT_ID } = process.env;
const appId = process.env.APP_ID || 'app.vitrine';
const server = EXPO_PUBLIC_SERVER_URL ? new URL(EXPO_PUBLIC_SERVER_URL) : undefined;
const linkHost = server?.protocol === 'https:' ? server.hostname : undefined;

if (EAS_BUILD_PROFILE && EAS_BUILD_PROFILE !== 'development' && !linkHost)
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to your server's https address. Phones refuse plain http.");

/** Exactly one id, so that a page's pictures still open in the browser. */
const publicPages = ['c', 'i', 'u', 'app/lives'].map((kind) => ({
  scheme: 'https',
  host: linkHost,
  pathPattern: `/${kind}/${'.'.repeat(36)}`,
}));

/** AsyncStorage stops at 6 MB on Android, which the offline cache alone would fill. */
function withRoomToStore(config) {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((entry) => entry.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '256' }] };
  });
}

const LIVE_SOUND_AS_MEDIA = `
    com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().audioDeviceModule =
      org.webrtc.audio.JavaAudioDeviceModule.builder(this)
        .setAudioAttributes(android.media.AudioAttributes.Builder().setUsage(android.media.AudioAttributes.USAGE_MEDIA).build())
        .createAudioDeviceModule()`;

/** Android otherwise plays a live as a phone call. */
function withLiveSoundAsMedia(config) {
  return withMainApplication(config, (application) => {
    const contents = application.modResults.contents
      .replace(LIVE_SOUND_AS_MEDIA, '')
      .replace('super.onCreate()', `$&${LIVE_SOUND_AS_MEDIA}`);
    return { ...application, modResults: { ...application.modResults, contents } };
  });
}

module.exports = ({ config }) =>
  withRoomToStore({
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: appId,
      associatedDomains: linkHost && [`applinks:${linkHost}`],
    },
    android: {
      ...config.android,
      package: appId,
      intentFilters: linkHost && [
        { action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data: publicPages },
      ],
    },
    plugins: [
      ...config.plugins,
      withLiveSoundAsMedia,
      ['@stripe/stripe-react-native', { merchantIdentifier: APPLE_MERCHANT_ID, enableGooglePay: true }],
    ],
    extra: EAS_PROJECT_ID ? { eas: { projectId: EAS_PROJECT_ID } } : undefined,
  });
