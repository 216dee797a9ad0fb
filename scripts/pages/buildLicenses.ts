// Collects the license texts that the About screen shows.
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import * as z from 'zod/mini';

import { FONTS } from '@/theme/typography';

import { escapeNonAscii, writeGeneratedModule } from './pageBundling';

/** Matches the tools that Expo and React Native depend on but do not ship, such as "@expo/cli". */
const BUILD_TOOL_PATTERN =
  /^@(babel|expo|expo-google-fonts|jest|types)\/|^(babel|jest|metro)-|(cli|codegen|compiler|plugin|autolinking|yargs)$/;

/** Matches a line break within a paragraph, as in "free of\n  charge". */
const WRAPPED_LINE_PATTERN = /(?<=[^\s-]) *\n *(?=[\w"(])/g;

const manifestSchema = z.object({
  name: z.string(),
  license: z.catch(z.string(), ''),
  dependencies: z.catch(z.record(z.string(), z.string()), {}),
});

function readManifest(directoryPath: string): z.infer<typeof manifestSchema> {
  return manifestSchema.parse(JSON.parse(readFileSync(`${directoryPath}/package.json`, 'utf8')));
}

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function readLicenseText(filePath: string): string {
  const lines = readFileSync(filePath, 'utf8')
    .split('\n')
    .map((line) => line.trim());
  return lines
    .join('\n')
    .replace(/^-{4,}$/gm, '')
    .replace(WRAPPED_LINE_PATTERN, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Adds the directory of each direct and indirect dependency to `directories`, by package name. */
function collectDependencies(directoryPath: string, directories: Map<string, string>): void {
  for (const name of Object.keys(readManifest(directoryPath).dependencies)) {
    const candidatePaths = [
      `${directoryPath}/node_modules/${name}`,
      `${directoryPath}/../${name}`,
      `node_modules/${name}`,
    ];
    const dependencyPath = candidatePaths.find(
      (path) => existsSync(path) && readManifest(path).name === name,
    );
    if (!dependencyPath || directories.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
    directories.set(name, dependencyPath);
    collectDependencies(dependencyPath, directories);
  }
}

const dependencyDirectories = new Map<string, string>();
collectDependencies('.', dependencyDirectories);

const libraries = [...dependencyDirectories.values()].map((directoryPath) => {
  const { name, license: licenseId } = readManifest(directoryPath);
  const text = readdirSync(directoryPath, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .map((entry) => readLicenseText(`${directoryPath}/${entry.name}`))
    .join('\n\n');
  return {
    name,
    licenseId,
    text:
      text ||
      `Its authors publish ${name} under the ${licenseId} licence: https://spdx.org/licenses/${licenseId}.html`,
  };
});
libraries.sort((first, second) => first.name.localeCompare(second.name));

const fonts = Object.values(FONTS).map(({ displayName }) => {
  const packagePath = `node_modules/@expo-google-fonts/${displayName.toLowerCase().replaceAll(' ', '-')}`;
  const filePath = existsSync(packagePath)
    ? `${packagePath}/LICENSE_FONT`
    : `assets/fonts/${displayName}-LICENSE.txt`;
  return { name: displayName, licenseId: 'OFL-1.1', text: readLicenseText(filePath) };
});

writeGeneratedModule('licenses', {
  LICENSES_JSON: escapeNonAscii(JSON.stringify({ fonts, libraries })),
});
