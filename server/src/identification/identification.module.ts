import { Module } from '@nestjs/common';
import { Catalog } from '../catalog/catalog';
import { Settings } from '../config/settings';
import { PhotoIdentifier } from './identification';
import { InferencePool } from './inference-pool';
import { LocalPhotoIdentifier } from './local-photo-identifier';

@Module({
  providers: [
    {
      provide: PhotoIdentifier,
      inject: [Catalog, Settings],
      useFactory: async (catalog: Catalog, settings: Settings) =>
        new LocalPhotoIdentifier(await InferencePool.start(settings.modelsDirectory), catalog),
    },
  ],
  exports: [PhotoIdentifier],
})
export class IdentificationModule {}
