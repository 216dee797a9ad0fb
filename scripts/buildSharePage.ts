// Writes the recipient page and the app association files to dist/share-page.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { buildSync } from 'esbuild';

import { LIBRARY_NAMES } from '@/domain/document/libraries';
import { getAppearanceCss, getDefaultAppearance } from '@/theme/noteAppearance';

import { bundleLibrary } from './pages/libraryBundling';
import { releaseConfiguration } from '../release.config';

const OUTPUT_DIRECTORY = 'dist/share-page';

function writeOutputFile(relativePath: string, content: string | Buffer): void {
  const path = join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

function writePage(): void {
  buildSync({
    entryPoints: ['share-page/page.ts', 'share-page/page.css'],
    outdir: join(OUTPUT_DIRECTORY, 'assets'),
    bundle: true,
    minify: true,
    target: ['safari16.4', 'chrome100', 'firefox115'],
    loader: { '.woff2': 'file' },
    define: { APP_SCHEME: JSON.stringify(releaseConfiguration.scheme) },
  });
  for (const name of LIBRARY_NAMES) writeOutputFile(`assets/${name}.js`, bundleLibrary(name));

  const lightCss = getAppearanceCss(getDefaultAppearance('light'));
  const darkCss = getAppearanceCss(getDefaultAppearance('dark'));
  writeOutputFile(
    'assets/appearance.css',
    `${lightCss}@media screen and (prefers-color-scheme:dark){${darkCss}}`,
  );
  writeOutputFile('assets/icon.svg', readFileSync('share-page/icon.svg'));
  writeOutputFile('n/index.html', readFileSync('share-page/index.html'));
}

/** Returns the comma-separated values of an environment variable. */
function readVariableValues(name: string, platformName: string): string[] {
  const { [name]: text = '' } = process.env;
  if (!text)
    console.log(`${name} is not set, so ${platformName} opens links in the browser first.`);
  return text
    .split(',')
    .map((value) => value.trim())
    .filter(Boolean);
}

function writeAssociationFiles(): void {
  const { applicationId } = releaseConfiguration;
  const appIDs = readVariableValues('APPLE_TEAM_ID', 'iOS').map(
    (teamId) => `${teamId}.${applicationId}`,
  );
  const applinks = { details: [{ appIDs, components: [{ '/': '/n' }, { '/': '/n/' }] }] };
  writeOutputFile('.well-known/apple-app-site-association', JSON.stringify({ applinks }, null, 2));

  const statement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: applicationId,
      sha256_cert_fingerprints: readVariableValues('ANDROID_CERTIFICATE_SHA256', 'Android'),
    },
  };
  writeOutputFile('.well-known/assetlinks.json', JSON.stringify([statement], null, 2));
}

writePage();
writeAssociationFiles();
