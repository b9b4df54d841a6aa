import { addressesOf } from '../backend/cli/addresses';
import { readSettings } from '../backend/config/settings';
import { expo, say } from './shell.mjs';

// A phone cannot reach this computer's loopback address, so it is given the one on the local network.
const settings = readSettings({ HOST: '0.0.0.0', ...process.env });
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? addressesOf(settings, settings.PORT).publicUrl;

say(`The app will use the backend at ${apiUrl}. If it is not running, start it with: HOST=0.0.0.0 npm start`);
// Metro's cache would keep an earlier address.
await expo(['start', '--dev-client', '--clear', ...process.argv.slice(2)], { EXPO_PUBLIC_API_URL: apiUrl });
