import type { MailChoices, MailSettings } from '@vitrine/domain/core/notifications';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { codeChannels } from '#platform/platform_area.ts';
import { nextDigest } from './digest_service.ts';
import { findRecipient, saveMailSettings } from './settings_repository.ts';

export async function getMailSettings(ctx: Context, userId: string): Promise<MailSettings> {
  const recipient = found(await findRecipient(ctx.db, userId), 'account');
  return { ...recipient, available: codeChannels(ctx.config).includes('email') };
}

export async function changeMailSettings(
  ctx: Context,
  userId: string,
  changes: Partial<MailChoices>,
): Promise<MailSettings> {
  const current = await getMailSettings(ctx, userId);
  const next = { ...current, ...changes };
  await saveMailSettings(ctx.db, {
    userId,
    alerts: changes.alerts,
    ...(next.digest !== current.digest && { digestAt: next.digest ? nextDigest(ctx).digestAt : null }),
  });
  return next;
}
