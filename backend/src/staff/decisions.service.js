import { Dependencies, Injectable } from '@nestjs/common';
import { InvalidFieldException } from '../common/errors/api-exceptions';
import { buildPage } from '../common/pagination';
import { DecisionsRepository } from './decisions.repository';
import { DecisionStatus } from './dto/decision.dto';

function assertRejectionHasReason({ status, reason }) {
  if (status === DecisionStatus.REJECTED && !reason) {
    throw new InvalidFieldException({
      field: 'reason',
      message: 'reason is required when status=rejected',
      reason: 'Say why, so they know what to do next.',
    });
  }
}

@Injectable()
@Dependencies(DecisionsRepository)
export class DecisionsService {
  constructor(decisionsRepository) {
    this.decisionsRepository = decisionsRepository;
  }

  decideProfile(cohostId, decision) {
    assertRejectionHasReason(decision);
    return this.decisionsRepository.decideProfile(cohostId, decision);
  }

  decideClaim(claimId, decision) {
    assertRejectionHasReason(decision);
    return this.decisionsRepository.decideClaim(claimId, decision);
  }

  decideReview(reviewId, decision) {
    assertRejectionHasReason(decision);
    return this.decisionsRepository.decideReview(reviewId, decision);
  }

  decideReport(reportId, decision) {
    assertRejectionHasReason(decision);
    return this.decisionsRepository.decideReport(reportId, decision);
  }

  async listDecisions(decisionLogQueryDto) {
    const rows = await this.decisionsRepository.listDecisions(decisionLogQueryDto);
    return buildPage(rows, {
      limit: decisionLogQueryDto.limit,
      getSortKey: (row) => [row.createdAt, row.id],
    });
  }
}
