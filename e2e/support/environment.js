const dotenv = require('dotenv');

dotenv.config({ path: ['.env', '.env.example'], quiet: true });

const API_PORT = Number(process.env.E2E_PORT ?? 8100);
const PREVIEW_PORT = API_PORT + 1;
const API_URL = `http://localhost:${API_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL);
databaseUrl.pathname += '_e2e';
const DATABASE_URL = databaseUrl.href;

module.exports = { API_PORT, API_URL, DATABASE_URL, PREVIEW_PORT };
