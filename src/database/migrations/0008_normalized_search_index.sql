ALTER TABLE `note_bodies` ADD `index_text` text DEFAULT '' NOT NULL;

DROP TRIGGER note_search_insert;
DROP TRIGGER note_search_delete;
DROP TRIGGER note_search_update;
DROP TABLE note_search_terms;
DROP TABLE note_search;

-- index_text is already normalized. Marks (M*) are part of a word in Indic scripts.
CREATE VIRTUAL TABLE note_search USING fts5(
  index_text,
  content = 'note_bodies',
  content_rowid = 'id',
  tokenize = "unicode61 remove_diacritics 0 categories 'L* N* M*'",
  prefix = '1 2 3'
);

CREATE VIRTUAL TABLE note_search_terms USING fts5vocab(note_search, 'row');

-- The update trigger needs an entry for each row. The step in dataMigrations.ts fills index_text.
INSERT INTO note_search (note_search) VALUES ('rebuild');

CREATE TRIGGER note_search_insert AFTER INSERT ON note_bodies BEGIN
  INSERT INTO note_search (rowid, index_text) VALUES (new.id, new.index_text);
END;

CREATE TRIGGER note_search_delete AFTER DELETE ON note_bodies BEGIN
  INSERT INTO note_search (note_search, rowid, index_text) VALUES ('delete', old.id, old.index_text);
END;

CREATE TRIGGER note_search_update AFTER UPDATE OF index_text ON note_bodies
WHEN new.index_text <> old.index_text BEGIN
  INSERT INTO note_search (note_search, rowid, index_text) VALUES ('delete', old.id, old.index_text);
  INSERT INTO note_search (rowid, index_text) VALUES (new.id, new.index_text);
END;
