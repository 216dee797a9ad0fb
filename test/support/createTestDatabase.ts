import { openDatabase } from '@/database/openDatabase';

import { createTestServices } from './createTestContext';

export function createTestDatabase() {
  return openDatabase(createTestServices().sqlDriver);
}
