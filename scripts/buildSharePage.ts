// Writes the recipient page and the app association files to dist/share-page.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { buildSync } from 'esbuild';

import { LIBRARY_NAMES } from '@/domain/document/libraries';
import { getAppearanceCss, getDefaultAppearance } from '@/theme/noteAppearance';

import { releaseConfiguration } from '../release.config';
import { bundleLibrary } from './pages/libraryBundling';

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

function writeAssociationFiles(): void {
  const { applicationId } = releaseConfiguration;
  const teamId = process.env.APPLE_TEAM_ID;
  const fingerprints: string = process.env.ANDROID_CERTIFICATE_SHA256 ?? '';
  if (!teamId || !fingerprints) {
    console.log('Set APPLE_TEAM_ID and ANDROID_CERTIFICATE_SHA256 before you publish this build.');
  }

  const appIDs = teamId ? [`${teamId}.${applicationId}`] : [];
  const applinks = { details: [{ appIDs, components: [{ '/': '/n' }, { '/': '/n/' }] }] };
  writeOutputFile('.well-known/apple-app-site-association', JSON.stringify({ applinks }, null, 2));

  const statement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: applicationId,
      sha256_cert_fingerprints: fingerprints
        .split(',')
        .map((value) => value.trim())
        .filter(Boolean),
    },
  };
  writeOutputFile('.well-known/assetlinks.json', JSON.stringify([statement], null, 2));
}

writePage();
writeAssociationFiles();
