export const MAX_FAQ_QUESTION_LENGTH = 200
export const MAX_FAQ_ANSWER_LENGTH = 1000
/** Applies to each property's own FAQs, and separately to the workspace-wide ones. */
export const MAX_FAQ_COUNT = 50

export const MAX_TEMPLATE_TITLE_LENGTH = 40
export const MAX_TEMPLATE_BODY_LENGTH = 2000
export const MAX_TEMPLATE_COUNT = 50
