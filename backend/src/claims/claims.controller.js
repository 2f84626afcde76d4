import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { TypedBody, TypedQuery } from '../common/http/parameter-decorators';
import { PageQueryDto } from '../common/pagination';
import { ClaimsService } from './claims.service';
import { ClaimDto, ClaimPageDto, CreateClaimDto } from './dto/claim.dto';
import { ClaimablePropertyPageDto, ClaimablePropertyQueryDto } from './dto/claimable-property.dto';

@Controller()
@Dependencies(ClaimsService)
export class ClaimsController {
  constructor(claimsService) {
    this.claimsService = claimsService;
  }

  @Get('unclaimed-properties')
  @ApiOkResponse({ type: ClaimablePropertyPageDto })
  @Bind(TypedQuery(ClaimablePropertyQueryDto))
  searchUnclaimedProperties(claimablePropertyQueryDto) {
    return this.claimsService.searchUnclaimedProperties(claimablePropertyQueryDto);
  }

  @Post('claims')
  @ApiCreatedResponse({ type: ClaimDto })
  @Bind(TypedBody(CreateClaimDto))
  createClaim(createClaimDto) {
    return this.claimsService.createClaim(createClaimDto);
  }

  @Get('claims')
  @ApiOkResponse({ type: ClaimPageDto })
  @Bind(TypedQuery(PageQueryDto))
  listOwnClaims(pageQueryDto) {
    return this.claimsService.listOwnClaims(pageQueryDto);
  }
}
