import { Bind, Controller, Delete, Dependencies, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { CurrentUser } from '../common/http/parameter-decorators';
import { SignOutService } from './sign-out.service';

@Controller('auth/session')
@Dependencies(SignOutService)
export class SignOutController {
  constructor(signOutService) {
    this.signOutService = signOutService;
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  @Bind(CurrentUser())
  signOut(user) {
    return this.signOutService.endSession(user.sessionId);
  }
}
