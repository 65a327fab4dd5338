export { deletionArea } from './index.ts';
export { DELETIONS_FOLDER, readDeletions, writeDeletion, type Deletions } from './record.ts';
export { requestAgain } from './repository.ts';
