// SQL for what other users see of `users u`. A profile is hidden once its deletion is requested.
export const VISIBLE_NAME = "IF(u.status = 'deleting', '', u.name)"
export const VISIBLE_AVATAR_ID = "IF(u.status = 'deleting', NULL, u.avatar_id)"
