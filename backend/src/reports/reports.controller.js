import { Bind, Controller, Dependencies, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { TypedBody } from '../common/http/parameter-decorators';
import { CreateReportDto, ReportDto } from './dto/report.dto';
import { ReportsService } from './reports.service';

@Controller('reports')
@Dependencies(ReportsService)
export class ReportsController {
  constructor(reportsService) {
    this.reportsService = reportsService;
  }

  @Post()
  @ApiCreatedResponse({ type: ReportDto })
  @Bind(TypedBody(CreateReportDto))
  createReport(createReportDto) {
    return this.reportsService.createReport(createReportDto);
  }
}
