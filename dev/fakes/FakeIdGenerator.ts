import type { IdGenerator } from '@/services/IdGenerator';

// Shared by all instances, so that two fake devices never create the same id.
let idCount = 0;

export class FakeIdGenerator implements IdGenerator {
  /** Eight hexadecimal digits. Vary it between runs that share persisted data. */
  prefix = '00000000';

  createId(): string {
    idCount += 1;
    return `${this.prefix}-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  }
}
