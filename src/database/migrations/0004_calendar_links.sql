CREATE TABLE `calendar_links` (
	`id` text PRIMARY KEY NOT NULL,
	`purpose` text NOT NULL,
	`url` text NOT NULL,
	`title` text NOT NULL,
	`downloaded_at` integer NOT NULL,
	`deleted_at` integer,
	`entity_tag` text,
	`ics_text` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `calendar_links_purpose_url_unique` ON `calendar_links` (`purpose`,`url`);