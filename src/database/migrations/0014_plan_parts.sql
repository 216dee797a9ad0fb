ALTER TABLE `deleted_plan_steps` ADD `details` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `deleted_plan_steps` ADD `source_key` text;--> statement-breakpoint
ALTER TABLE `plan_steps` ADD `details` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `plan_steps` ADD `source_key` text;--> statement-breakpoint
ALTER TABLE `plans` ADD `parts` text DEFAULT '[]' NOT NULL;