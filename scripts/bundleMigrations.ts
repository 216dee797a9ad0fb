// Collects drizzle-kit's SQL files into one JSON array, which Metro, Jest and Node can all import.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const MIGRATION_DIRECTORY = 'src/database/migrations';

const migrations = readdirSync(MIGRATION_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(`${MIGRATION_DIRECTORY}/${fileName}`, 'utf8'));

writeFileSync(`${MIGRATION_DIRECTORY}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);
