import { Dependencies, Injectable } from '@nestjs/common';
import { ReportsRepository } from './reports.repository';

@Injectable()
@Dependencies(ReportsRepository)
export class ReportsService {
  constructor(reportsRepository) {
    this.reportsRepository = reportsRepository;
  }

  createReport(createReportDto) {
    return this.reportsRepository.insertReport(createReportDto);
  }
}
