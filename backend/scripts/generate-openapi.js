import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../src/app.module';
import { createOpenApiDocument } from '../src/common/http/openapi-document';
import { PRODUCTION_SERVICES } from '../src/production-services';

const OUTPUT_PATH = path.join(__dirname, '../../openapi/openapi.json');

async function generateOpenApi() {
  // Preview mode reads the decorators and instantiates nothing, so no database is needed.
  const appModule = AppModule.register({ config: {}, externalServices: PRODUCTION_SERVICES });
  const app = await NestFactory.create(appModule, { preview: true, logger: ['error'] });
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(createOpenApiDocument(app), null, 2)}\n`);
}

generateOpenApi();
