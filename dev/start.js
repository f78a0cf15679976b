// Starts the API and Metro. When one exits, the other is stopped.
const concurrently = require('concurrently');
const dotenv = require('dotenv');

dotenv.config({ quiet: true });

const commands = [
  { command: 'npm run --silent dev:server' },
  {
    command: 'expo start dev --offline',
    env: { EXPO_PUBLIC_API_PORT: process.env.PORT ?? '8000' },
  },
];

// Raw output keeps the terminal attached, which Metro needs to print its QR code.
concurrently(commands, { raw: true, killOthersOn: ['failure', 'success'] }).result.catch(() => {
  process.exitCode = 1;
});
