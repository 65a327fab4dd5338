export { mediaArea } from './index.ts';
export { attachment, attachments, type AttachmentRow } from './attachment_sql.ts';
export { mediaFolder } from './file_keys.ts';
export { fitWithin } from './ordinary_file.ts';
export { damagedPhoto, readPhoto, type Photo } from './photo_reading.ts';
export { keepAsUploads, readStoredPhoto, storePhoto } from './photo_service.ts';
export { revokeMedia } from './repository.ts';
export { claimMedia, claimPhotoId } from './service.ts';
export { attachmentView } from './views.ts';
