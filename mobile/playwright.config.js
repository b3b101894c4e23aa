import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { findChromiumPath } from './e2e/support/findChromiumPath';
import { PHONE_VIEWPORT } from './e2e/support/viewports';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  globalSetup: './e2e/support/buildPreview.js',
  // Each worker has its own API process and database.
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  // More workers could exhaust PostgreSQL's default of 100 connections.
  workers: Math.min(4, Math.ceil(availableParallelism() * 0.75)),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    colorScheme: 'dark',
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Chicago',
    viewport: PHONE_VIEWPORT,
    launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
  },
});
