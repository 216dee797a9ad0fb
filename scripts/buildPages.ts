// Runs each script in scripts/pages/. Each writes its WebView page or libraries to src/generated/.
import { mkdirSync, readdirSync } from 'node:fs';

async function buildPages(): Promise<void> {
  mkdirSync('src/generated', { recursive: true });
  const fileNames = readdirSync('scripts/pages').filter((fileName) => fileName.startsWith('build'));
  await Promise.all(fileNames.map((fileName) => import(`./pages/${fileName}`)));
}

void buildPages();
