import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { startCrashReports } from '@/utils/crashReports';
import './global.css';

startCrashReports();
registerRootComponent(App);
