export { peopleArea } from './index.ts';
export { userBlocked, userFollowed } from './hooks.ts';
export { lockPair, visiblePeople, type PersonRow } from './repository.ts';
export { getPerson, requireVisiblePerson } from './service.ts';
export { personView } from './views.ts';
export { personVisible } from './visibility_sql.ts';
