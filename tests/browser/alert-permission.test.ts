import { expect, expectAccessible, screenshot, test } from './support';
import { tap } from './support/alerts';

/** A headless browser has no prompt to answer. */
const answerPromptWith = (context, answer) =>
  context.addInitScript((given) => {
    let permission = 'default';
    Object.defineProperty(Notification, 'permission', { get: () => permission });
    Notification.requestPermission = async () => (permission = given);
  }, answer);

test('permission is asked for after the first Out, with the reason, and a refusal offers email', async ({
  app,
  page,
}) => {
  await answerPromptWith(app.context, 'denied');
  await app.open('/');
  await tap(page, 'in');
  const banner = page.getByTestId('alert-reach');
  await expect(banner).toHaveCount(0);
  await tap(page, 'out');
  await expect(banner).toContainText('Only email reaches a closed tab');
  await banner.scrollIntoViewIfNeeded();
  await screenshot(page, 'alerts-ask');
  await expectAccessible(page);

  await banner.getByRole('button', { name: 'Allow alerts' }).click();
  await expect(banner).toContainText('Notifications are off');
  await banner.getByRole('button', { name: 'Use email' }).click();
  await expect(page.getByTestId('email-on')).toBeVisible();
  await expect(page.getByTestId('test-alert')).toBeDisabled();
  await screenshot(page, 'alerts-settings-denied');
});

test('a dismissed ask stays away from the Dashboard, and is still in the settings', async ({ app, page }) => {
  await answerPromptWith(app.context, 'granted');
  await app.open('/');
  await tap(page, 'out');
  await page.getByTestId('alert-reach').getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByTestId('alert-reach')).toHaveCount(0);
  await app.open('/more/reminders');
  await page.getByRole('button', { name: 'Allow alerts' }).click();
  await expect(page.getByTestId('alert-reach')).toHaveCount(0);
});
