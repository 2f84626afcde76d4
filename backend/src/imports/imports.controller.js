import {
  applyDecorators,
  Bind,
  Controller,
  Dependencies,
  HttpCode,
  HttpStatus,
  Post,
  UploadedFile,
} from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { StaffOnly } from '../auth/access-decorators';
import { FileUpload } from '../common/http/file-upload';
import { TypedQuery } from '../common/http/parameter-decorators';
import { CSV_LIMIT_MB } from '../common/limits';
import { ImportQueryDto } from './dto/import-query.dto';
import { ImportResultDto } from './dto/import-result.dto';
import { PROPERTY_FORMAT } from './property-format';
import { StaffPropertiesService } from './staff-properties.service';
import { TOWN_STATS_FORMAT } from './town-stats-format';
import { TownStatsService } from './town-stats.service';

const describeColumn = ({ names, isOptional }) =>
  isOptional ? `${names[0]} (optional)` : names[0];

const CsvImport = ({ columns }) =>
  applyDecorators(
    HttpCode(HttpStatus.OK),
    FileUpload({ limitMb: CSV_LIMIT_MB }),
    ApiOperation({
      description: `Columns: ${columns.map(describeColumn).join(', ')}. Invalid rows are listed in a dry run's result, and otherwise answer 422 CSV_INVALID.`,
    }),
    ApiOkResponse({ type: ImportResultDto }),
  );

@Controller('staff/imports')
@StaffOnly()
@Dependencies(TownStatsService, StaffPropertiesService)
export class ImportsController {
  constructor(townStatsService, staffPropertiesService) {
    this.townStatsService = townStatsService;
    this.staffPropertiesService = staffPropertiesService;
  }

  @Post('town-stats')
  @CsvImport(TOWN_STATS_FORMAT)
  @Bind(UploadedFile(), TypedQuery(ImportQueryDto))
  importTownStats(file, importQueryDto) {
    return this.townStatsService.importStats(file.buffer, importQueryDto);
  }

  @Post('properties')
  @CsvImport(PROPERTY_FORMAT)
  @Bind(UploadedFile(), TypedQuery(ImportQueryDto))
  importProperties(file, importQueryDto) {
    return this.staffPropertiesService.importProperties(file.buffer, importQueryDto);
  }
}
