import {
  Bind,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser, TypedBody } from '../common/http/parameter-decorators';
import { AccountDeletionService } from './account-deletion.service';
import { UpdateUserDto } from './dto/update-user.dto';
import { UserDto } from './dto/user.dto';
import { UsersService } from './users.service';

@Controller('me')
@Dependencies(UsersService, AccountDeletionService)
export class UsersController {
  constructor(usersService, accountDeletionService) {
    this.usersService = usersService;
    this.accountDeletionService = accountDeletionService;
  }

  @Get()
  @ApiOkResponse({ type: UserDto })
  getCurrentUser() {
    return this.usersService.getCurrentUser();
  }

  @Patch()
  @ApiOkResponse({ type: UserDto })
  @Bind(TypedBody(UpdateUserDto))
  updateCurrentUser(updateUserDto) {
    return this.usersService.updateCurrentUser(updateUserDto);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  @Bind(CurrentUser())
  deleteCurrentUser(user) {
    return this.accountDeletionService.deleteAccount(user);
  }
}
