import type { ReactNode } from 'react';
import { Countdown } from '@/components/listings/countdown';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { BORDER } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

interface Props {
  title: string;
  /** A deadline that is running. */
  until?: string | false;
  /** What happens next. */
  children: string;
}

export function StatusPanel({ title, until, children }: Props): ReactNode {
  return (
    <Column padded gap="xs" style={useStyles().panel}>
      <Row spread wrap>
        <Text size="title" weight="bold" aria-live="polite">
          {title}
        </Text>
        {until ? <Countdown until={until} /> : null}
      </Row>
      <Text>{children}</Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { backgroundColor: colors.field, borderWidth: BORDER, borderColor: colors.line },
}));
