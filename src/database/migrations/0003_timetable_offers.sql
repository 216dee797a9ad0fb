CREATE TABLE `imported_modules` (
	`match_key` text PRIMARY KEY NOT NULL,
	`code` text,
	`title` text NOT NULL,
	`is_likely_module` integer NOT NULL,
	`classes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `module_term_offers` (
	`module_id` text NOT NULL,
	`term_id` text NOT NULL,
	`kind` text NOT NULL,
	`is_declined` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`term_id`, `module_id`, `kind`),
	FOREIGN KEY (`module_id`) REFERENCES `modules`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`term_id`) REFERENCES `terms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `terms` ADD `break_name` text;--> statement-breakpoint
ALTER TABLE `terms` ADD `declined_change_keys` text DEFAULT '[]' NOT NULL;