import { Dependencies, Injectable } from '@nestjs/common';
import { RecordNotFoundException } from '../common/errors/api-exceptions';
import { buildPage } from '../common/pagination';
import { StaffCohostsRepository } from './staff-cohosts.repository';
import { StaffProfileMapper } from './staff-profile.mapper';

@Injectable()
@Dependencies(StaffCohostsRepository, StaffProfileMapper)
export class StaffCohostsService {
  constructor(staffCohostsRepository, staffProfileMapper) {
    this.staffCohostsRepository = staffCohostsRepository;
    this.staffProfileMapper = staffProfileMapper;
  }

  async searchCohosts(staffCohostQueryDto) {
    const rows = await this.staffCohostsRepository.searchCohosts(staffCohostQueryDto);
    return buildPage(rows, {
      limit: staffCohostQueryDto.limit,
      getSortKey: (row) => [row.createdAt, row.id],
      toItem: ({ createdAt, ...cohost }) => cohost,
    });
  }

  async getProfile(user, cohostId) {
    const row = await this.staffCohostsRepository.findProfile(cohostId);
    if (!row) {
      throw new RecordNotFoundException('cohostId');
    }
    return this.staffProfileMapper.toStaffProfile(row, user.id);
  }

  setVerification(cohostId, verificationDto) {
    return this.staffCohostsRepository.setVerification(cohostId, verificationDto);
  }

  suspendCohost(cohostId, { reason }) {
    return this.staffCohostsRepository.suspendCohost(cohostId, reason);
  }

  reinstateCohost(cohostId, { reason }) {
    return this.staffCohostsRepository.reinstateCohost(cohostId, reason);
  }
}
