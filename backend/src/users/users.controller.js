import { Bind, Controller, Dependencies, Get, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { TypedBody } from '../common/http/parameter-decorators';
import { UpdateUserDto } from './dto/update-user.dto';
import { UserDto } from './dto/user.dto';
import { UsersService } from './users.service';

@Controller('me')
@Dependencies(UsersService)
export class UsersController {
  constructor(usersService) {
    this.usersService = usersService;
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
}
