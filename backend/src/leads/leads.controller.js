import { Bind, Controller, Dependencies, Get, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser, TypedBody, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { PageQueryDto } from '../common/pagination';
import { LeadQueryDto } from './dto/lead-query.dto';
import { LeadDto, LeadPageDto, ReminderPageDto } from './dto/lead.dto';
import { UpdateLeadDto } from './dto/update-lead.dto';
import { LeadsService } from './leads.service';

@Controller('leads')
@Dependencies(LeadsService)
export class LeadsController {
  constructor(leadsService) {
    this.leadsService = leadsService;
  }

  @Get()
  @ApiOkResponse({ type: LeadPageDto })
  @Bind(CurrentUser(), TypedQuery(LeadQueryDto))
  listLeads(user, leadQueryDto) {
    return this.leadsService.listLeads(user, leadQueryDto);
  }

  @Get('reminders')
  @ApiOkResponse({ type: ReminderPageDto, description: 'Leads with a reminder, earliest first.' })
  @Bind(CurrentUser(), TypedQuery(PageQueryDto))
  listReminders(user, pageQueryDto) {
    return this.leadsService.listReminders(user, pageQueryDto);
  }

  @Get(':propertyId')
  @ApiOkResponse({ type: LeadDto })
  @Bind(CurrentUser(), UuidParam('propertyId'))
  getLead(user, propertyId) {
    return this.leadsService.getLead(user, propertyId);
  }

  @Patch(':propertyId')
  @ApiOkResponse({ type: LeadDto })
  @Bind(CurrentUser(), UuidParam('propertyId'), TypedBody(UpdateLeadDto))
  updateLead(user, propertyId, updateLeadDto) {
    return this.leadsService.updateLead(user, propertyId, updateLeadDto);
  }
}
