import { createDocument, createParagraph } from '@/domain/document/documentContent';

import { listAllTableNames, queryRows } from './backupFixtures';

/** The columns whose content the backup code interprets. */
const COLUMN_BUILDERS = {
  'assets.path': (rowNumber) => `assets/${rowNumber}.jpg`,
  'assets.byte_count': (rowNumber) => `pixels ${rowNumber}`.length,
  'note_bodies.body': (_rowNumber, sample) =>
    JSON.stringify(createDocument([createParagraph(sample.text)])),
};

/** Text is valid JSON, so that it suits plain and JSON columns alike. */
const TYPE_BUILDERS = {
  TEXT: (sample) => JSON.stringify(sample.text),
  INTEGER: (sample) => sample.integer,
  REAL: (sample) => sample.real,
  BLOB: (sample) => sample.bytes,
};

async function describeColumns(context, tableName) {
  const rows = await queryRows(
    context,
    `SELECT name, upper(type), "notnull", pk > 0
       OR name IN (SELECT "from" FROM pragma_foreign_key_list(?1))
       OR name IN (SELECT info.name FROM pragma_index_list(?1) AS list, pragma_index_info(list.name) AS info WHERE list."unique")
     FROM pragma_table_info(?1)`,
    [tableName],
  );
  return rows.map(([name, type, isRequired, isKey]) => ({
    tableName,
    name,
    type,
    isRequired,
    isKey,
  }));
}

function buildValue({ tableName, name, type, isRequired, isKey }, rowNumber, sample) {
  const buildColumnValue = COLUMN_BUILDERS[`${tableName}.${name}`];
  if (buildColumnValue) return buildColumnValue(rowNumber, sample);
  // Row N refers to row N of each parent table, which satisfies every key constraint.
  if (isKey) return rowNumber;
  return sample.isNull && !isRequired ? null : TYPE_BUILDERS[type](sample);
}

/**
 * Inserts one row per entry of `rowNumbers` into every table, whatever its columns, with values
 * drawn in turn from `samples`: `{ text, integer, real, bytes, isNull }`.
 */
export async function fillEveryTable(context, rowNumbers, samples) {
  let sampleIndex = 0;
  const takeSample = () => samples[sampleIndex++ % samples.length];

  await queryRows(context, 'PRAGMA foreign_keys = OFF');
  for (const tableName of await listAllTableNames(context)) {
    const columns = await describeColumns(context, tableName);
    for (const rowNumber of rowNumbers) {
      const values = columns.map((column) => buildValue(column, rowNumber, takeSample()));
      await queryRows(
        context,
        `INSERT INTO "${tableName}" VALUES (${values.map(() => '?')})`,
        values,
      );
    }
  }
  await queryRows(context, 'PRAGMA foreign_keys = ON');

  for (const rowNumber of rowNumbers) {
    await context.services.fileStorage.writeFile(`assets/${rowNumber}.jpg`, `pixels ${rowNumber}`);
  }
}
