import { Module } from '@nestjs/common';
import { CardsModule } from '../cards/cards.module';
import { LeadMapper } from './lead.mapper';
import { LeadsController } from './leads.controller';
import { LeadsRepository } from './leads.repository';
import { LeadsService } from './leads.service';

@Module({
  imports: [CardsModule],
  controllers: [LeadsController],
  providers: [LeadsService, LeadsRepository, LeadMapper],
})
export class LeadsModule {}
