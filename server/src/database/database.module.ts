import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Settings } from '../config/settings';
import { createDataSource } from './create-data-source';

/** Leaves time to respond with 503 within the app's 30-second timeout. */
const QUERY_TIMEOUT_MS = 10_000;

@Global()
@Module({
  providers: [
    {
      provide: DataSource,
      inject: [Settings],
      useFactory: (settings: Settings) => createDataSource(settings.databaseUrl, QUERY_TIMEOUT_MS),
    },
  ],
  exports: [DataSource],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly dataSource: DataSource) {}

  async onApplicationShutdown(): Promise<void> {
    await this.dataSource.destroy();
  }
}
