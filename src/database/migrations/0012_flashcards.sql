CREATE TABLE `flashcard_reviews` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`flashcard_id` text NOT NULL,
	`action` text NOT NULL,
	`reviewed_at` integer NOT NULL,
	`review_date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `flashcard_reviews_flashcard` ON `flashcard_reviews` (`flashcard_id`);--> statement-breakpoint
CREATE TABLE `flashcard_schedules` (
	`flashcard_id` text PRIMARY KEY NOT NULL,
	`phase` text NOT NULL,
	`stability` real NOT NULL,
	`difficulty` real NOT NULL,
	`answer_count` integer NOT NULL,
	`reviewed_at` integer NOT NULL,
	`review_date` text NOT NULL,
	`due_date` text NOT NULL,
	`previous_review_date` text,
	`previous_due_date` text,
	`forgotten_at` integer
);
--> statement-breakpoint
CREATE TABLE `flashcards` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`headings` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `flashcards_note` ON `flashcards` (`note_id`);--> statement-breakpoint
CREATE TABLE `suspended_flashcards` (
	`flashcard_id` text PRIMARY KEY NOT NULL
);
