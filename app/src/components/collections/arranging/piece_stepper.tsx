import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Field, useFieldStyles } from '@/components/ui/forms/field';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Row } from '@/components/ui/layout/layout';
import { Input } from '@/components/ui/forms/text_field';
import { raised } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

interface Props {
  text: string;
  /** What the text reads as, when that is between 1 and `most`. */
  pieces: number | undefined;
  most: number;
  onChange(text: string): void;
}

export function PieceStepper({ text, pieces, most, onChange }: Props): ReactNode {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const staying = most - (pieces ?? 0);
  const step = (by: number): void => onChange(String(pieces ? pieces + by : 1));
  return (
    <Field
      label="How many pieces?"
      error={pieces ? undefined : `Enter a number from 1 to ${most}.`}
      hint={
        staying > 0
          ? `${staying} will stay. Both parts keep the photos and the cost per piece.`
          : 'All of them will move.'
      }
    >
      <Row>
        <IconButton
          icon="minus"
          repeatable
          label="Fewer"
          disabled={pieces === 1}
          onPress={() => step(-1)}
          style={styles.step}
        />
        <Input
          aria-label="Pieces"
          inputMode="numeric"
          selectTextOnFocus
          value={text}
          onChangeText={onChange}
          style={[fieldStyles.box, styles.count]}
        />
        <IconButton
          icon="plus"
          repeatable
          label="More"
          disabled={pieces === most}
          onPress={() => step(1)}
          style={styles.step}
        />
        <Button compact variant="quiet" label={`All ${most}`} onPress={() => onChange(String(most))} />
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  step: raised(colors.line),
  count: { flex: 1, textAlign: 'center' },
}));
