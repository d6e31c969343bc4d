ALTER TABLE notifications
  ADD KEY newest_first (user_id, id),
  ADD KEY unread_by_path (user_id, is_read, path),
  DROP KEY user_id,
  DROP KEY user_id_2;

ALTER TABLE inquiries ADD KEY open_by_assignee (workspace_id, is_open, assignee_id);

ALTER TABLE conversations ADD is_flagged BOOLEAN AS (flag_reason IS NOT NULL) VIRTUAL;

ALTER TABLE conversations
  ADD KEY unread_counts (workspace_id, second_unread_count, assignee_id),
  ADD KEY flagged_inbox (workspace_id, is_flagged, activity_id, assignee_id),
  DROP KEY workspace_id_2,
  DROP KEY workspace_id_3;
