import { openDatabase } from '@/database/openDatabase';
import { WasmSqlDriver } from '@dev/fakes/WasmSqlDriver';

export function createTestDatabase() {
  return openDatabase(new WasmSqlDriver(globalThis.sqlite));
}
