import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { IdentitiesRepository } from './identities.repository';
import { SessionsModule } from './sessions.module';
import { SignInCodesRepository } from './sign-in-codes.repository';
import { SignInCodesService } from './sign-in-codes.service';
import { SignInController } from './sign-in.controller';
import { SignInService } from './sign-in.service';
import { SignOutController } from './sign-out.controller';
import { SignOutService } from './sign-out.service';

@Module({
  imports: [SessionsModule, UsersModule],
  controllers: [SignInController, SignOutController],
  providers: [
    SignInService,
    SignInCodesService,
    SignInCodesRepository,
    IdentitiesRepository,
    SignOutService,
  ],
})
export class AuthModule {}
