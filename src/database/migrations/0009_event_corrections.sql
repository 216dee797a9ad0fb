CREATE TABLE `event_corrections` (
	`group_key` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`module` text
);
--> statement-breakpoint
CREATE TABLE `imported_entries` (
	`role` text NOT NULL,
	`event_id` text NOT NULL,
	`title` text NOT NULL,
	`module` text,
	`class_type` text,
	`location` text,
	`starts_at` integer NOT NULL,
	`ends_at` integer NOT NULL,
	`is_all_day` integer NOT NULL
);

INSERT INTO `imported_entries` (`role`, `event_id`, `title`, `module`, `class_type`, `location`, `starts_at`, `ends_at`, `is_all_day`)
SELECT 'class', `keys`.`match_key`, coalesce(`classes`.`title`, ''), json_object('matchKey', `keys`.`match_key`, 'code', `modules`.`code`, 'title', `modules`.`title`), `class_type`, `location`, `starts_at`, `ends_at`, 0
FROM `classes`
JOIN `modules` ON `modules`.`id` = `classes`.`module_id`
JOIN (SELECT `module_id`, min(`match_key`) AS `match_key` FROM `module_match_keys` GROUP BY `module_id`) AS `keys` ON `keys`.`module_id` = `modules`.`id`
WHERE `source` = 'file';--> statement-breakpoint
INSERT INTO `imported_entries` (`role`, `event_id`, `title`, `module`, `location`, `starts_at`, `ends_at`, `is_all_day`)
SELECT `kind`, `event_id`, `title`, `module`, `location`, `starts_at`, `ends_at`, `is_all_day` FROM `imported_assessments` WHERE `kind` IN ('exam', 'deadline');
