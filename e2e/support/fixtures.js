import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { userOf } from './user';

export { expect };

export const sampleBackup = (name) => path.resolve('tests/fixtures/backups', name);

/** Gives `user` on a fresh install. Any page error, console error or outside request fails the test. */
export const test = base.extend({
  user: async ({ context, page, baseURL }, provide) => {
    const faults = [];
    context.on('weberror', (fault) => faults.push(fault.error().stack));
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:')
        faults.push(`Outside request: ${request.url()}`);
    });
    await page.goto('/');
    await provide(userOf(page));
    expect(faults).toEqual([]);
  },

  /** Someone on another device. */
  secondUser: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await page.goto('/');
    await provide(userOf(page));
    await context.close();
  },
});
