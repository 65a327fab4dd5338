import { openPagesLabel } from '@vitrine/domain/collections/pocket_rules';
import { formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Tappable } from '@/components/ui/controls/tappable';
import { TextField } from '@/components/ui/forms/text_field';
import { Row } from '@/components/ui/layout/layout';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { TOUCH_TARGET } from '@/theme/theme';
import { openPages, turnedBy, type BinderGeometry } from '@/utils/binder_geometry';
import type { Turning } from './binder';

function JumpForm({ pageCount, onTurn }: Omit<Turning, 'page'>): ReactNode {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const range = `1 to ${formatCount(pageCount)}`;
  function go(): void {
    const page = Number(typed.normalize('NFKC').replace(/[,.\s](?=\d{3}\b)/g, ''));
    if (Number.isInteger(page) && page >= 1 && page <= pageCount) onTurn(page);
    else setError(`Enter a page from ${range}.`);
  }
  return (
    <>
      <TextField
        autoFocus
        large
        label="Page"
        placeholder={range}
        inputMode="numeric"
        enterKeyHint="go"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={go}
      />
      <Row gap="md">
        <Button variant="secondary" label="First" onPress={() => onTurn(1)} />
        <Button variant="secondary" label="Last" onPress={() => onTurn(pageCount)} />
        <Button grow label="Go" onPress={go} />
      </Row>
    </>
  );
}

/** "‹ Page 2 of 8 ›". Pressing the words asks for a page. */
export function PageTurner({
  geometry,
  page,
  pageCount,
  onTurn,
}: Turning & { geometry: BinderGeometry }): ReactNode {
  const [jumping, setJumping] = useState(false);
  const [first] = openPages(geometry, page);
  const label = openPagesLabel(first, geometry.pages, pageCount);
  return (
    <Row gap="none" style={styles.shrinks}>
      <IconButton
        repeatable
        icon="chevron-left"
        label="Previous page"
        disabled={first === 1}
        onPress={() => onTurn(turnedBy(-1, geometry, pageCount))}
      />
      <Tappable
        label={`${label}. Go to a page`}
        onPress={() => setJumping(true)}
        style={[styles.words, styles.shrinks]}
      >
        <Text aria-live="polite" size="small" weight="bold" centered style={styles.link}>
          {label}
        </Text>
      </Tappable>
      <IconButton
        repeatable
        icon="chevron-right"
        label="Next page"
        disabled={first + geometry.pages > pageCount}
        onPress={() => onTurn(turnedBy(1, geometry, pageCount))}
      />
      <Sheet open={jumping} title="Go to a page" onClose={() => setJumping(false)}>
        <JumpForm
          pageCount={pageCount}
          onTurn={(chosen) => {
            setJumping(false);
            onTurn(chosen);
          }}
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  words: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
