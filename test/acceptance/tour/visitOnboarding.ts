import type { AppDriver } from '../support/AppDriver';
import type { Tour } from './Tour';

export async function visitOnboarding(app: AppDriver, tour: Tour) {
  const { t } = app;
  await tour.auditScreen('Welcome', t('onboarding:welcome.title'));
  await app.pressButton(t('onboarding:welcome.start'));

  for (const step of ['language', 'currency', 'categories', 'marketplaces', 'goal']) {
    await tour.auditScreen(`Onboarding ${step}`, t(`onboarding:${step}.title`));
    await app.pressButton(t('actions.continue'));
  }

  await tour.auditScreen('Demo', t('onboarding:demo.title'));
  await app.pressButton(t('onboarding:demo.start'));
  await tour.auditScreen('Demo result', t('disclaimer'));
  await app.pressButton(t('onboarding:demo.finish'));

  await tour.auditScreen('Empty Home', t('home:empty.title'));
  await app.selectTab(t('tabs.Items'));
  await tour.auditScreen('Empty Items', t('items:empty.title'));
  await app.selectTab(t('tabs.Collections'));
  await tour.auditScreen('Empty Collections', t('collections:empty.title'));
}
