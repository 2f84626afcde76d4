import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { LoggerModule } from 'nestjs-pino';
import { AddressesModule } from './addresses/addresses.module';
import { AccessGuard } from './auth/access.guard';
import { AuthModule } from './auth/auth.module';
import { SessionGuard } from './auth/session.guard';
import { SessionsModule } from './auth/sessions.module';
import { BlocksModule } from './blocks/blocks.module';
import { CardsModule } from './cards/cards.module';
import { ClaimsModule } from './claims/claims.module';
import { CohostsModule } from './cohosts/cohosts.module';
import { HttpExceptionFilter } from './common/errors/http-exception.filter';
import { createLoggerOptions } from './common/http/logging';
import { validationPipe } from './common/http/validation-pipe';
import { ConversationsModule } from './conversations/conversations.module';
import { DatabaseModule } from './database/database.module';
import { TransactionInterceptor } from './database/transaction.interceptor';
import { ExternalServicesModule } from './external-services.module';
import { HealthModule } from './health/health.module';
import { ImportsModule } from './imports/imports.module';
import { LeadsModule } from './leads/leads.module';
import { NotificationsModule } from './notifications/notifications.module';
import { PhotosModule } from './photos/photos.module';
import { PitchesModule } from './pitches/pitches.module';
import { ProfilesModule } from './profiles/profiles.module';
import { PropertiesModule } from './properties/properties.module';
import { QuoteRequestsModule } from './quote-requests/quote-requests.module';
import { RateLimitGuard } from './rate-limits/rate-limit.guard';
import { RateLimitsModule } from './rate-limits/rate-limits.module';
import { RealtimeModule } from './realtime/realtime.module';
import { ReportsModule } from './reports/reports.module';
import { ReviewsModule } from './reviews/reviews.module';
import { StaffModule } from './staff/staff.module';
import { TownsModule } from './towns/towns.module';
import { UsersModule } from './users/users.module';

@Module({
  imports: [
    DatabaseModule,
    RealtimeModule,
    RateLimitsModule,
    HealthModule,
    SessionsModule,
    AuthModule,
    UsersModule,
    TownsModule,
    AddressesModule,
    CohostsModule,
    ProfilesModule,
    PropertiesModule,
    PhotosModule,
    CardsModule,
    ClaimsModule,
    PitchesModule,
    LeadsModule,
    QuoteRequestsModule,
    ConversationsModule,
    ReviewsModule,
    BlocksModule,
    ReportsModule,
    NotificationsModule,
    StaffModule,
    ImportsModule,
  ],
  providers: [
    // Guards run in this order, so a request that AccessGuard refuses still counts toward a limit.
    { provide: APP_GUARD, useClass: SessionGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_INTERCEPTOR, useClass: TransactionInterceptor },
    { provide: APP_PIPE, useValue: validationPipe },
    { provide: APP_FILTER, useClass: HttpExceptionFilter },
  ],
})
export class AppModule {
  static register({ config, externalServices, logStream, isSchedulerEnabled = true }) {
    return {
      module: AppModule,
      imports: [
        ConfigModule.forRoot({
          isGlobal: true,
          ignoreEnvFile: true,
          skipProcessEnv: true,
          load: [() => config],
        }),
        LoggerModule.forRoot(createLoggerOptions(logStream)),
        ScheduleModule.forRoot({ cronJobs: isSchedulerEnabled, intervals: isSchedulerEnabled }),
        ExternalServicesModule.register(externalServices),
      ],
    };
  }
}
