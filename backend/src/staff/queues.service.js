import { Dependencies, Injectable } from '@nestjs/common';
import { RecordNotFoundException } from '../common/errors/api-exceptions';
import { buildPage } from '../common/pagination';
import { QueuesRepository } from './queues.repository';
import { StaffProfileMapper } from './staff-profile.mapper';

@Injectable()
@Dependencies(QueuesRepository, StaffProfileMapper)
export class QueuesService {
  constructor(queuesRepository, staffProfileMapper) {
    this.queuesRepository = queuesRepository;
    this.staffProfileMapper = staffProfileMapper;
  }

  async listProfiles(user, pageQuery) {
    const rows = await this.queuesRepository.listProfiles(pageQuery);
    return this.buildQueuePage(rows, pageQuery, (row) =>
      this.staffProfileMapper.toStaffProfile(row, user.id),
    );
  }

  async listClaims(pageQuery) {
    return this.buildQueuePage(await this.queuesRepository.listClaims(pageQuery), pageQuery);
  }

  async listReviews(pageQuery) {
    return this.buildQueuePage(await this.queuesRepository.listReviews(pageQuery), pageQuery);
  }

  async listReports(pageQuery) {
    return this.buildQueuePage(await this.queuesRepository.listReports(pageQuery), pageQuery);
  }

  async listReportedMessages(reportId, pageQuery) {
    if (!(await this.queuesRepository.findPendingConversationReport(reportId))) {
      throw new RecordNotFoundException('reportId');
    }
    const rows = await this.queuesRepository.listReportedMessages(reportId, pageQuery);
    return buildPage(rows, { limit: pageQuery.limit, getSortKey: (row) => [row.sequence] });
  }

  async buildQueuePage(rows, { cursor, limit }, toItem) {
    return {
      ...buildPage(rows, { limit, getSortKey: (row) => [row.submittedAt, row.id], toItem }),
      counts: cursor ? null : await this.queuesRepository.countPendingItems(),
    };
  }
}
