// Runs before the development server, whose file watcher would keep waiting after this error.
import { exitWithError } from '../src/config/startup-error';
import { queryMaintenanceDatabase } from './database-admin';

queryMaintenanceDatabase('SELECT 1').catch(exitWithError);
