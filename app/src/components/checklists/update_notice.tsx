import { entryText, type EntryLabel } from '@vitrine/domain/checklists/checklists';
import { trackingRoutes } from '@vitrine/domain/checklists/routes';
import { formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Field } from '@/components/ui/forms/field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { announceError } from '@/hooks/feedback';
import { useApiMutation, useApiQuery } from '@/hooks/use_api';
import { Notice } from './notice';

function Entries({ label, entries }: { label: string; entries: EntryLabel[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Field label={`${label} (${formatCount(entries.length)})`}>
      <Text size="small">{entries.map(entryText).join('\n')}</Text>
    </Field>
  );
}

/** The maker's changes, which reach a tracker only with their yes. */
export function UpdateNotice({ id }: { id: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const update = useApiQuery(trackingRoutes.update, open ? { params: { id } } : null, { staleTime: 0 });
  const accept = useApiMutation(trackingRoutes.acceptUpdate);
  const close = (): void => setOpen(false);

  function onError(error: Error): void {
    announceError(error);
    void update.refetch();
  }
  const revision = update.data?.revision;
  return (
    <>
      <Notice
        icon="update"
        lead="This checklist has changed."
        rest="Review the changes"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title="Changes to this checklist"
        onClose={close}
        footer={
          <>
            <Button variant="secondary" label="Not now" onPress={close} />
            <Button
              grow
              needsNetwork
              label="Accept changes"
              disabled={!revision}
              busy={accept.isPending}
              onPress={() =>
                revision &&
                accept.mutate({ params: { id }, body: { revision } }, { onSuccess: close, onError })
              }
            />
          </>
        }
      >
        <Text color="muted">They can change your progress, but never your items or wants.</Text>
        <Loaded query={update}>
          {({ facts, removed, added }) => (
            <>
              {facts.map(({ label, before, after }) => (
                <Field key={label} label={label}>
                  <Text size="small">
                    From “{before}” to “{after}”
                  </Text>
                </Field>
              ))}
              <Entries label="Taken out" entries={removed} />
              <Entries label="Put in" entries={added} />
            </>
          )}
        </Loaded>
      </Sheet>
    </>
  );
}
