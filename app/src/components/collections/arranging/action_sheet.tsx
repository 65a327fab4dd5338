import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { Sheet, type SheetProps } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import type { Picked } from '@/hooks/collections/arranging/use_picks';
import { useNavigate } from '@/hooks/use_navigate';
import { isRefusal } from '@/utils/request_error';
import { Refusal } from './refusal';

/** From this many items on, the wait is worth a word. */
const LONG_JOB = 3000;

interface Props extends Omit<SheetProps, 'children'> {
  request: { busy?: boolean; error: Error | null; dismissError?(): void; retryWithoutListed?(): void };
  /** How many items it is about. */
  size?: number;
  children?: ReactNode;
}

/** The sheet of an action on many items. A refusal takes the form's place, and the form keeps what was typed. */
export function ActionSheet({ title, onClose, request, size = 0, footer, children }: Props): ReactNode {
  const navigation = useNavigate();
  const openListing = (id: string): void => {
    onClose();
    navigation.navigate('Listing', { id });
  };
  // After any other failure the same button is the way to try again.
  const refused = isRefusal(request.error);
  return (
    <Sheet open title={title} onClose={onClose} footer={!refused && footer}>
      <Refusal
        error={request.error}
        onOpenListing={openListing}
        onSkipListed={size > 1 ? request.retryWithoutListed : undefined}
      />
      {children && <Column style={refused && styles.hidden}>{children}</Column>}
      {request.busy && size >= LONG_JOB && (
        <Text role="status" size="small" color="muted" centered>
          This many items take a while. It finishes even if you leave.
        </Text>
      )}
      {children && refused && <Button variant="quiet" label="Go back" onPress={request.dismissError} />}
    </Sheet>
  );
}

export interface BulkSheetProps {
  picked: Pick<Picked, 'size' | 'request'>;
  onClose(): void;
  onDone(): void;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
