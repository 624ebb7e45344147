import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { errorBodySchema, HEADERS } from '@tagworth/contract';

export function serveOpenApi(app: INestApplication): void {
  const baseDocument = new DocumentBuilder()
    .setTitle('Tagworth API')
    .addApiKey({ type: 'apiKey', in: 'header', name: HEADERS.deviceId }, 'device')
    .addSecurityRequirements('device')
    .addGlobalParameters(
      { in: 'header', name: HEADERS.isPro, schema: { type: 'boolean' } },
      { in: 'header', name: HEADERS.timeZone, schema: { type: 'string', example: 'Asia/Tokyo' } },
    )
    .addGlobalResponse({ status: 'default', description: 'Error', standardSchema: errorBodySchema })
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, baseDocument), {
    jsonDocumentUrl: 'openapi.json',
    raw: ['json'],
  });
}
