import { registerRootComponent } from 'expo';
import App from './App';
import { startCrashReports } from './src/services/crashReports';
import { renewCachedPage } from './src/services/cachedPage';

startCrashReports();
renewCachedPage();
registerRootComponent(App);
