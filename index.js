import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './App';
import { phoneAdapters } from './src/adapters/phoneAdapters';
import { pushGateway } from './src/adapters/pushGateway';
import { configureNetwork } from './src/config/network';

const adapters = { ...phoneAdapters, pushGateway };

configureNetwork(Constants.expoConfig.extra.apiUrl);
registerRootComponent(() => <App adapters={adapters} />);
