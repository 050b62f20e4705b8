import type { Page } from '@playwright/test';

import { test } from '../support/preview-test';

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('captures the goal and the reminder', async ({ page, preview, t }) => {
  await preview.open('/settings?notifications=denied');
  await preview.captureScreen('settings');
  await preview.pressButton(new RegExp(t('settings.goal.label')));
  await preview.captureScreen('settings-goal');
  await page.getByRole('radio', { name: '20' }).click();
  await page.getByRole('switch').click();
  await preview.captureScreen('settings-reminder-denied');
  await preview.setStandInState('notifications', 'granted');
  await page.getByRole('switch').click();
  await page.getByRole('radio', { name: t('common.textSize.extra-large') }).click();
  await preview.captureScreen('settings-reminder-on');
  await preview.pressButton(new RegExp(t('settings.reminder.time')));
  await preview.captureScreen('settings-reminder-time');
});

test('captures each purchase state', async ({ page, preview, t }) => {
  const buyLabel = new RegExp(`^${t('purchase.buy')}`);
  async function captureState(name: string) {
    await scrollToHeading(page, t('purchase.section'));
    await preview.captureScreen(`purchase-${name}`);
  }

  await preview.open('/settings?consent=obtained');
  await captureState('offer');
  await preview.pressButton(t('purchase.restore'));
  await captureState('not-found');
  await preview.setStandInState('network', 'offline');
  await preview.pressButton(t('purchase.restore'));
  await captureState('offline');
  await preview.setStandInState('network', 'online');
  for (const storeState of ['failing', 'unavailable']) {
    await preview.setStandInState('store', storeState);
    await preview.pressButton(buyLabel);
    await captureState(`store-${storeState}`);
  }
  await preview.setStandInState('store', 'working');
  for (const paymentResult of ['refused', 'cancelled', 'pending']) {
    await preview.setStandInState('payment', paymentResult);
    await preview.pressButton(buyLabel);
    await captureState(paymentResult);
  }
  await preview.setStandInState('disk', 'full');
  await preview.setStandInState('ownership', 'purchased');
  await captureState('save-failed');
  await preview.setStandInState('disk', 'working');
  await preview.setStandInState('store', 'slow');
  await preview.pressButton(t('purchase.restore'));
  await captureState('restoring');
  await preview.setStandInState('ownership', 'none');
  await preview.setStandInState('ownership', 'purchased');
  await captureState('purchased');
});

test('captures a slow purchase', async ({ preview, t }) => {
  await preview.open('/settings?store=slow');
  await preview.pressButton(t('purchase.buy'));
  await preview.captureScreen('purchase-buying');
});

test('captures a restored purchase', async ({ preview, t }) => {
  await preview.open('/settings?ownership=restorable');
  await preview.pressButton(t('purchase.restore'));
  await preview.captureScreen('purchase-restored');
});

test('captures the privacy page and delete-all', async ({ page, preview, t }) => {
  await preview.open('/settings');
  await preview.pressButton(new RegExp(t('settings.links.privacy.label')));
  await preview.captureScreen('privacy');
  await scrollToHeading(page, t('settings.privacy.ads.heading'));
  await preview.captureScreen('privacy-ads');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('settings.deleteAll.label'));
  await preview.captureScreen('delete-all');
  await page.getByRole('textbox').fill(t('settings.deleteAll.confirmationWord'));
  await preview.setStandInState('disk', 'full');
  await preview.pressButton(t('settings.deleteAll.confirm'));
  await preview.captureScreen('delete-all-failed');
  await preview.setStandInState('disk', 'working');
  await preview.pressButton(t('settings.deleteAll.confirm'));
  await preview.captureScreen('delete-all-done');
});
