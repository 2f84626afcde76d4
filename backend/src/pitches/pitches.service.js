import { Dependencies, Injectable } from '@nestjs/common';
import { assertNoContactDetails } from '../common/contact-details';
import { Role } from '../common/enums';
import {
  AccessDeniedException,
  PropertyAccessDeniedException,
  RecordNotFoundException,
} from '../common/errors/api-exceptions';
import { assertValidFee } from '../common/fee-rules';
import { buildPage } from '../common/pagination';
import { PITCH_TRANSITIONS } from './pitch-transitions';
import { toPitch } from './pitch.mapper';
import { PitchesRepository } from './pitches.repository';
import { ReceivedPitchMapper } from './received-pitch.mapper';

@Injectable()
@Dependencies(PitchesRepository, ReceivedPitchMapper)
export class PitchesService {
  constructor(pitchesRepository, receivedPitchMapper) {
    this.pitchesRepository = pitchesRepository;
    this.receivedPitchMapper = receivedPitchMapper;
  }

  async createPitch(createPitchDto) {
    assertValidFee(createPitchDto);
    assertNoContactDetails({ body: createPitchDto.body });
    return toPitch(await this.pitchesRepository.createPitch(createPitchDto), Role.COHOST);
  }

  async listReceivedPitches(propertyId, pageQueryDto) {
    const property = await this.pitchesRepository.findOwnProperty(propertyId);
    if (!property) {
      throw new PropertyAccessDeniedException();
    }
    const rows = await this.pitchesRepository.listReceivedPitches(property, pageQueryDto);
    const page = buildPage(rows, {
      limit: pageQueryDto.limit,
      getSortKey: (row) => [row.pitchIsOpen, row.pitchCreatedAt, row.pitchId],
      toItem: (row) => this.receivedPitchMapper.toReceivedPitch(row),
    });
    return { ...page, property };
  }

  /** Setting the status that the pitch already has succeeds and changes nothing. */
  async setPitchStatus(pitchId, { status }) {
    const row = await this.pitchesRepository.findPitch(pitchId);
    if (!row) {
      throw new RecordNotFoundException('pitchId');
    }
    if (PITCH_TRANSITIONS[status].role !== row.viewerRole) {
      throw new AccessDeniedException({
        message: `role=${row.viewerRole} cannot set status=${status}`,
        reason: 'You can’t make that change to this pitch.',
      });
    }
    if (row.pitchStatus !== status) {
      await this.pitchesRepository.applyAction(pitchId, status);
    }
    return toPitch(await this.pitchesRepository.findPitch(pitchId), row.viewerRole);
  }
}
