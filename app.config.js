const permissionTexts = require('./src/i18n/native/en.json').ios;

function requireVariable(name, value) {
  if (!value) {
    throw new Error(`Environment variable ${name} is required for a production build.`);
  }
  return value;
}

function readApiUrl() {
  const apiUrl = requireVariable('API_URL', process.env.API_URL);
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, got "${apiUrl}".`);
  }
  return apiUrl.replace(/\/$/, '');
}

module.exports = ({ config }) => ({
  ...config,
  extra: { apiUrl: readApiUrl() },
  android: { ...config.android, googleServicesFile: process.env.ANDROID_PUSH_CONFIG_FILE },
  plugins: [
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-status-bar',
    '@react-native-community/datetimepicker',
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    [
      'expo-notifications',
      { icon: './src/assets/notification-icon.png', color: '#1B4272', defaultChannel: 'default' },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './src/assets/splash-icon.png', imageWidth: 120, backgroundColor: '#10294A' },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: requireVariable(
          'GOOGLE_MAPS_API_KEY',
          process.env.GOOGLE_MAPS_API_KEY,
        ),
      },
    ],
  ],
});
