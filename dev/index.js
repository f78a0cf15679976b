import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';
import { configureNetwork } from '../src/config/network';
import { fakePushGateway } from './fakePushGateway';

// Only one of the two modules is evaluated: each fails on the other's platform.
const { adapters, apiUrl } = Platform.OS === 'web' ? require('./browser') : require('./phone');
const devAdapters = { ...adapters, pushGateway: fakePushGateway };

configureNetwork(apiUrl);
registerRootComponent(() => <App adapters={devAdapters} />);
