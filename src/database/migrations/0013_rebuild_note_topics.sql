ALTER TABLE `note_topics` ADD `title` text;
DELETE FROM `note_topics` WHERE `note_id` IN (SELECT `note_id` FROM `note_bodies`);
