export { accountsArea } from './index.ts';
export { hideUser, purgeUser } from './hooks.ts';
export { findReportable, reportable, type Evidence } from './reportable.ts';
export { authenticate } from './session_service.ts';
export { findUser, lockUser, updateUser, type UserRow } from './user_repository.ts';
export { changeAccount, changeStanding, getAccount } from './user_service.ts';
export { userSummary, type UserSummaryRow } from './user_sql.ts';
export { publicUserView, userSummaryView } from './views.ts';
