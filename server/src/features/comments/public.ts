export { commentsArea } from './index.ts';
export { visibleSubject, type SubjectRow } from './subject_sql.ts';
