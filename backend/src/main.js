import { parseEnvironment } from './config/environment';
import { exitWithError } from './config/startup-error';
import { createApplication } from './create-application';
import { PRODUCTION_SERVICES } from './production-services';

async function startServer() {
  const config = parseEnvironment(process.env);
  const app = await createApplication({ config, externalServices: PRODUCTION_SERVICES });
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.LISTEN_ADDRESS);
}

startServer().catch(exitWithError);
