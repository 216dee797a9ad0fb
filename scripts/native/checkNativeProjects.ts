import { copyFileSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkAutolinking } from './checkAutolinking';
import { checkIosProject, checkSimulatorSigning } from './checkIosProject';
import { runExpo } from './runExpo';

/** Prebuild writes to these, so linking them would modify the developer's own. */
const UNLINKED_ENTRY_NAMES = ['.expo', '.git', '.gitignore', 'android', 'ios', 'package.json'];

/** Links this project's files into `projectRoot` and runs prebuild there, as a release does. */
function generateNativeProjects(projectRoot: string): void {
  for (const entryName of readdirSync('.')) {
    if (UNLINKED_ENTRY_NAMES.includes(entryName)) continue;
    symlinkSync(path.resolve(entryName), path.join(projectRoot, entryName));
  }
  copyFileSync('package.json', path.join(projectRoot, 'package.json'));
  runExpo(['prebuild', projectRoot, '--no-install'], {
    SHARE_PAGE_BASE_URL: 'https://notes.example.com',
  });
}

/** Generates both native projects in a temporary directory and throws if either is misconfigured. */
export async function checkNativeProjects(): Promise<void> {
  checkAutolinking();
  checkSimulatorSigning();

  const projectRoot = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  try {
    generateNativeProjects(projectRoot);
    checkIosProject(projectRoot);
    await checkAndroidProject(projectRoot);
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
  console.log('The generated iOS and Android projects have the expected configuration.');
}
