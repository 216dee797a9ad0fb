CREATE TABLE `deleted_pdf_selections` (
	`id` text PRIMARY KEY NOT NULL,
	`asset_id` text NOT NULL,
	`deleted_at` integer NOT NULL,
	`elements` text NOT NULL,
	FOREIGN KEY (`asset_id`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pdf_documents` (
	`asset_id` text PRIMARY KEY NOT NULL,
	`page_count` integer NOT NULL,
	`reading_position` real DEFAULT 0 NOT NULL,
	`opened_at` integer,
	`page_sizes` text NOT NULL,
	FOREIGN KEY (`asset_id`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pdf_pages` (
	`id` integer PRIMARY KEY NOT NULL,
	`asset_id` text NOT NULL,
	`page_index` integer NOT NULL,
	`plain_text` text NOT NULL,
	`index_text` text NOT NULL,
	FOREIGN KEY (`asset_id`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pdf_pages_asset` ON `pdf_pages` (`asset_id`,`page_index`);--> statement-breakpoint
CREATE TABLE `pdf_strokes` (
	`id` text PRIMARY KEY NOT NULL,
	`asset_id` text NOT NULL,
	`page_index` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`saved_at` integer NOT NULL,
	`data` text NOT NULL,
	FOREIGN KEY (`asset_id`) REFERENCES `assets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pdf_strokes_asset` ON `pdf_strokes` (`asset_id`,`page_index`);
-- The tokenizer is that of note_search.
CREATE VIRTUAL TABLE pdf_search USING fts5(
  index_text,
  content = 'pdf_pages',
  content_rowid = 'id',
  tokenize = "unicode61 remove_diacritics 0 categories 'L* N* M*'",
  prefix = '1 2 3'
);

-- A row of pdf_pages is never updated.
CREATE TRIGGER pdf_search_insert AFTER INSERT ON pdf_pages BEGIN
  INSERT INTO pdf_search (rowid, index_text) VALUES (new.id, new.index_text);
END;

CREATE TRIGGER pdf_search_delete AFTER DELETE ON pdf_pages BEGIN
  INSERT INTO pdf_search (pdf_search, rowid, index_text) VALUES ('delete', old.id, old.index_text);
END;
