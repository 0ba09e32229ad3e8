import type { LaunchOptions } from '@playwright/test';
import { findProgram } from '../../scripts/system-tools.ts';

/** The system's Chromium, which unlike Playwright's own can play H.264. */
export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findProgram('chromium') ?? undefined,
  args: ['--enable-unsafe-swiftshader', '--disable-background-networking'],
};
