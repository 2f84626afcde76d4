import { Bind, Controller, Dependencies, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/access-decorators';
import { TypedBody } from '../common/http/parameter-decorators';
import { AddressesService } from './addresses.service';
import { ResolveAddressDto, ResolvedAddressDto } from './dto/address.dto';

@Controller('addresses')
@Dependencies(AddressesService)
export class AddressesController {
  constructor(addressesService) {
    this.addressesService = addressesService;
  }

  // POST keeps the address out of URLs and access logs.
  @Post('resolve')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: ResolvedAddressDto })
  @Bind(TypedBody(ResolveAddressDto))
  resolveAddress(resolveAddressDto) {
    return this.addressesService.resolveAddress(resolveAddressDto);
  }
}
