import { adminFixtures } from './adminConsole';
import { test as baseDemoTest } from './demoTest';
import { test as baseTest } from './test';

/** Starts from an empty database. */
export const test = baseTest.extend(adminFixtures);

/** For screenshots: starts from the demo seed. */
export const demoTest = baseDemoTest.extend(adminFixtures);
