export const importFolder = (id: string): string => `imports/${id}`;

/** What a run needs, and nothing needs after it: the upload and its plan. */
export const workFolder = (id: string): string => `${importFolder(id)}/work`;
export const uploadKey = (id: string): string => `${workFolder(id)}/upload`;
export const skippedKey = (id: string): string => `${importFolder(id)}/skipped`;
export const planKey = (id: string): string => `${workFolder(id)}/plan`;
