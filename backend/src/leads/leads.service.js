import { Dependencies, Injectable } from '@nestjs/common';
import { PropertyAccessDeniedException } from '../common/errors/api-exceptions';
import { buildPage } from '../common/pagination';
import { LeadMapper } from './lead.mapper';
import { LeadsRepository } from './leads.repository';

@Injectable()
@Dependencies(LeadsRepository, LeadMapper)
export class LeadsService {
  constructor(leadsRepository, leadMapper) {
    this.leadsRepository = leadsRepository;
    this.leadMapper = leadMapper;
  }

  async listLeads(user, leadQueryDto) {
    const { rows, stageCounts } = await this.leadsRepository.listLeads(leadQueryDto);
    const page = buildPage(rows, {
      limit: leadQueryDto.limit,
      getSortKey: (row) => [row.sortScore, row.sortTime, row.leadPropertyId],
      toItem: (row) => this.leadMapper.toLead(row, user.id),
    });
    return { ...page, stageCounts: leadQueryDto.cursor ? null : stageCounts };
  }

  async listReminders(user, pageQueryDto) {
    return buildPage(await this.leadsRepository.listReminders(pageQueryDto), {
      limit: pageQueryDto.limit,
      getSortKey: (row) => [row.remindAt, row.leadPropertyId],
      toItem: (row) => this.leadMapper.toLead(row, user.id),
    });
  }

  async getLead(user, propertyId) {
    const row = await this.leadsRepository.findLead(propertyId);
    if (!row) {
      throw new PropertyAccessDeniedException();
    }
    return this.leadMapper.toLead(row, user.id);
  }

  async updateLead(user, propertyId, updateLeadDto) {
    await this.leadsRepository.updateLead(propertyId, updateLeadDto);
    return this.getLead(user, propertyId);
  }
}
