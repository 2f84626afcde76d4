// Subqueries and not SQL functions: a function would repeat the staff check for every row.

/** Selects a StaffAccountDto. */
export const selectAccountSummary = (userIdColumn) =>
  `(SELECT summary FROM staff_accounts WHERE id = ${userIdColumn})`;

/** Selects false when the current staff member is a party to the subject. */
export const selectCanDecide = (subjectType, subjectIdColumn) =>
  `NOT EXISTS (
     SELECT FROM staff_conflicts
     WHERE subject_type = '${subjectType}' AND subject_id = ${subjectIdColumn}
   )`;
