import { Dependencies, Injectable } from '@nestjs/common';
import { InvalidFieldException, RecordNotFoundException } from '../common/errors/api-exceptions';
import { importCsv } from './csv/import-csv';
import { ImportAction } from './dto/import-result.dto';
import { findStatsDateError } from './stats-date-rule';
import { TOWN_STATS_FORMAT } from './town-stats-format';
import { TownStatsRepository } from './town-stats.repository';

@Injectable()
@Dependencies(TownStatsRepository)
export class TownStatsService {
  constructor(townStatsRepository) {
    this.townStatsRepository = townStatsRepository;
  }

  async listTowns() {
    return { items: await this.townStatsRepository.listTowns(), nextCursor: null };
  }

  updateStats(townId, updateTownStatsDto) {
    const error = findStatsDateError(updateTownStatsDto.statsAsOf);
    if (error) {
      throw new InvalidFieldException(error);
    }
    return this.saveStats({ ...updateTownStatsDto, townId });
  }

  async clearStats(townId) {
    await this.saveStats({ townId });
  }

  async saveStats(stats) {
    const [town] = await this.townStatsRepository.updateStats([stats]);
    if (!town) {
      throw new RecordNotFoundException('townId');
    }
    return town;
  }

  importStats(buffer, { dryRun }) {
    return importCsv(buffer, {
      format: TOWN_STATS_FORMAT,
      isDryRun: dryRun,
      previewRecords: (statsRows) => this.previewRecords(statsRows),
      saveRecords: (statsRows) => this.saveRecords(statsRows),
    });
  }

  async previewRecords(statsRows) {
    const towns = await this.townStatsRepository.listChangedTowns(statsRows);
    return new Map(
      towns.map(({ id, hasStats }) => [id, hasStats ? ImportAction.UPDATE : ImportAction.CREATE]),
    );
  }

  async saveRecords(statsRows) {
    await this.townStatsRepository.lockTowns();
    const actionByTownId = await this.previewRecords(statsRows);
    await this.townStatsRepository.updateStats(statsRows);
    return actionByTownId;
  }
}
