import { UserFacingError } from '@/domain/UserFacingError';

/** Converts `items` in order. A `UserFacingError` rejects only its own item; any other error propagates. */
export async function convertEachItem<Item, Value>(
  items: readonly Item[],
  convertItem: (item: Item, index: number) => Promise<Value>,
): Promise<{ values: Value[]; rejectionMessages: string[] }> {
  const values: Value[] = [];
  const rejectionMessages: string[] = [];
  for (const [index, item] of items.entries()) {
    try {
      values.push(await convertItem(item, index));
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      rejectionMessages.push(error.userMessage);
    }
  }
  return { values, rejectionMessages };
}
