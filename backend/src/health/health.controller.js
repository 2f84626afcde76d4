import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { HealthCheckService } from '@nestjs/terminus';
import { Public } from '../auth/access-decorators';
import { DatabaseService } from '../database/database.service';
import { HealthDto } from './dto/health.dto';

@Controller('health')
@Dependencies(HealthCheckService, DatabaseService)
export class HealthController {
  constructor(healthCheckService, database) {
    this.healthCheckService = healthCheckService;
    this.database = database;
  }

  @Get()
  @Public()
  @ApiOkResponse({ type: HealthDto })
  async getHealth() {
    const { status } = await this.healthCheckService.check([() => this.pingDatabase()]);
    return { status };
  }

  async pingDatabase() {
    await this.database.queryRow('SELECT 1');
    return { database: { status: 'up' } };
  }
}
