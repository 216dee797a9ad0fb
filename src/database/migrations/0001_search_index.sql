-- The full-text index reads its text from note_bodies. The triggers keep it current.
CREATE VIRTUAL TABLE note_search USING fts5(
  plain_text,
  content = 'note_bodies',
  content_rowid = 'id',
  tokenize = 'unicode61 remove_diacritics 2',
  prefix = '1 2 3'
);

CREATE VIRTUAL TABLE note_search_terms USING fts5vocab(note_search, 'row');

CREATE TRIGGER note_search_insert AFTER INSERT ON note_bodies BEGIN
  INSERT INTO note_search (rowid, plain_text) VALUES (new.id, new.plain_text);
END;

CREATE TRIGGER note_search_delete AFTER DELETE ON note_bodies BEGIN
  INSERT INTO note_search (note_search, rowid, plain_text) VALUES ('delete', old.id, old.plain_text);
END;

CREATE TRIGGER note_search_update AFTER UPDATE OF plain_text ON note_bodies
WHEN new.plain_text <> old.plain_text BEGIN
  INSERT INTO note_search (note_search, rowid, plain_text) VALUES ('delete', old.id, old.plain_text);
  INSERT INTO note_search (rowid, plain_text) VALUES (new.id, new.plain_text);
END;
