CREATE TABLE `daily_logs` (
	`date` text PRIMARY KEY NOT NULL,
	`drills_done` integer NOT NULL,
	`sentences_written` integer NOT NULL,
	`goal_met` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `detached_pieces` (
	`piece_id` text PRIMARY KEY NOT NULL,
	`work_id` text NOT NULL,
	`order_index` integer NOT NULL,
	`finished_at` text,
	FOREIGN KEY (`piece_id`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`work_id`) REFERENCES `works`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `drill_attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`drill_id` text NOT NULL,
	`technique` text NOT NULL,
	`passed` integer NOT NULL,
	`at` text NOT NULL,
	`local_date` text NOT NULL,
	`answer` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `drill_attempts_by_drill` ON `drill_attempts` (`drill_id`,`passed`,`at`);--> statement-breakpoint
CREATE INDEX `drill_attempts_by_technique` ON `drill_attempts` (`technique`,`at`);--> statement-breakpoint
CREATE TABLE `flag_counts` (
	`piece_id` text NOT NULL,
	`technique` text NOT NULL,
	`flag_count` integer NOT NULL,
	PRIMARY KEY(`piece_id`, `technique`),
	FOREIGN KEY (`piece_id`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `flag_dismissals` (
	`piece_id` text NOT NULL,
	`rule_id` text NOT NULL,
	`text_hash` text NOT NULL,
	PRIMARY KEY(`piece_id`, `rule_id`, `text_hash`),
	FOREIGN KEY (`piece_id`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pieces` (
	`id` text PRIMARY KEY NOT NULL,
	`work_id` text,
	`genre` text NOT NULL,
	`status` text NOT NULL,
	`order_index` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`finished_at` text,
	`deleted_at` text,
	`is_deleted_with_work` integer DEFAULT false NOT NULL,
	`has_held_text` integer NOT NULL,
	`character_count` integer NOT NULL,
	`filled_slot_count` integer NOT NULL,
	`last_slot_key` text,
	`title` text NOT NULL,
	`search_title` text NOT NULL,
	`display_title` text NOT NULL,
	`excerpt` text NOT NULL,
	`guide` text,
	FOREIGN KEY (`work_id`) REFERENCES `works`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `pieces_by_work` ON `pieces` (`work_id`,`order_index`);--> statement-breakpoint
CREATE TABLE `reading_states` (
	`text_id` text PRIMARY KEY NOT NULL,
	`paragraph_index` integer NOT NULL,
	`read_at` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `revisions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`piece_id` text NOT NULL,
	`reason` text NOT NULL,
	`character_count` integer NOT NULL,
	`created_at` text NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`piece_id`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `revisions_by_piece` ON `revisions` (`piece_id`);--> statement-breakpoint
CREATE TABLE `sentence_baselines` (
	`piece_id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`credited_count` integer NOT NULL,
	`sentence_hashes` text NOT NULL,
	FOREIGN KEY (`piece_id`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`daily_goal` integer NOT NULL,
	`theme` text NOT NULL,
	`language` text NOT NULL,
	`manuscript_text_size` text NOT NULL,
	`reader_text_size` text NOT NULL,
	`is_reminder_enabled` integer NOT NULL,
	`reminder_hour` integer NOT NULL,
	`reminder_minute` integer NOT NULL,
	`skip_dialogue` integer NOT NULL,
	`disabled_rule_ids` text NOT NULL,
	`acknowledged_goal_date` text,
	`acknowledged_title_threshold` integer NOT NULL,
	`last_backup_saved_at` text,
	`ad_free` integer NOT NULL,
	`last_purchase_check` text
);
--> statement-breakpoint
CREATE TABLE `slot_texts` (
	`piece_id` text NOT NULL,
	`slot_key` text NOT NULL,
	`search_text` text,
	`text` text NOT NULL,
	PRIMARY KEY(`piece_id`, `slot_key`),
	FOREIGN KEY (`piece_id`) REFERENCES `pieces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `works` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`search_title` text NOT NULL,
	`genre` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text
);
