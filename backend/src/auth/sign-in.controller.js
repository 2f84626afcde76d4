import { Bind, Controller, Dependencies, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { TypedBody } from '../common/http/parameter-decorators';
import { Anonymous } from './access-decorators';
import {
  PlatformSignInDto,
  RequestSignInCodeDto,
  SessionDto,
  VerifySignInCodeDto,
} from './dto/sign-in.dto';
import { SignInCodesService } from './sign-in-codes.service';
import { SignInService } from './sign-in.service';

@Controller('auth')
@Dependencies(SignInService, SignInCodesService)
export class SignInController {
  constructor(signInService, codesService) {
    this.signInService = signInService;
    this.codesService = codesService;
  }

  @Post('code')
  @Anonymous()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  @Bind(TypedBody(RequestSignInCodeDto))
  requestSignInCode({ email }) {
    return this.codesService.sendCode(email);
  }

  @Post('verify')
  @Anonymous()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: SessionDto })
  @Bind(TypedBody(VerifySignInCodeDto))
  signInWithCode(verifySignInCodeDto) {
    return this.signInService.signInWithCode(verifySignInCodeDto);
  }

  @Post('platform')
  @Anonymous()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: SessionDto })
  @Bind(TypedBody(PlatformSignInDto))
  signInWithPlatform(platformSignInDto) {
    return this.signInService.signInWithPlatform(platformSignInDto);
  }
}
