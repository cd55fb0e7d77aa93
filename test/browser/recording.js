import { expect } from '@playwright/test';

export async function recordFor(phone, durationS) {
  await phone.pressButton('Record');
  await expect(phone.getText('Recording')).toBeVisible();
  await phone.skipSeconds(durationS);
}

/** Stops and saves the recording, and waits for its Track detail. */
export async function saveRecording(phone, name) {
  await phone.pressButton('Stop');
  await phone.getLabel('Name').fill(name);
  await phone.pressButton('Save');
  await expect(phone.page.getByRole('heading', { name })).toBeVisible();
}
