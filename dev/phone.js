import Constants from 'expo-constants';

export { phoneAdapters as adapters } from '../src/adapters/phoneAdapters';

const [metroHost] = Constants.expoConfig.hostUri.split(':');

export const apiUrl = `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
