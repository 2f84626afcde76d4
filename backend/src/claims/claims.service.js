import { Dependencies, Injectable } from '@nestjs/common';
import { buildPage } from '../common/pagination';
import { buildAddressQuery } from './build-address-query';
import { ClaimsRepository } from './claims.repository';

@Injectable()
@Dependencies(ClaimsRepository)
export class ClaimsService {
  constructor(claimsRepository) {
    this.claimsRepository = claimsRepository;
  }

  async searchUnclaimedProperties({ address, ...pageQuery }) {
    const addressQuery = buildAddressQuery(address);
    const rows = await this.claimsRepository.searchUnclaimedProperties(addressQuery, pageQuery);
    return buildPage(rows, { limit: pageQuery.limit, getSortKey: (row) => [row.id] });
  }

  async createClaim(createClaimDto) {
    const { id } = await this.claimsRepository.insertClaim(createClaimDto);
    return this.claimsRepository.findOwnClaim(id);
  }

  async listOwnClaims(pageQueryDto) {
    const rows = await this.claimsRepository.listOwnClaims(pageQueryDto);
    return buildPage(rows, {
      limit: pageQueryDto.limit,
      getSortKey: (row) => [row.submittedAt, row.id],
    });
  }
}
