import type { Cut } from '@vitrine/domain/collections/scans';
import { countOf } from '@vitrine/domain/core/wording';
import { useReducer, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column } from '@/components/ui/layout/layout';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { announceError } from '@/hooks/feedback';
import { cutsReducer, initialCuts, type CutsState } from '@/hooks/scans/cut_editing';
import { useFinishCuts, type ScannedPage } from '@/hooks/scans/use_page_scan';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { space } from '@/theme/theme';
import { CutStrip } from './cut_strip';
import { CutTools } from './cut_tools';
import { PageCanvas } from './page_canvas';

function hintFor({ cuts, selected, grid }: CutsState): string {
  if (grid) return 'Drag the four corners to those of the page.';
  if (selected !== null) return 'Drag a corner to move it.';
  if (cuts.length === 1) return 'Taken as one piece. If there are more, lay a grid or add cuts.';
  return cuts.length > 0
    ? 'Tap a number to change that cut.'
    : 'Nothing was found. Lay a grid, or add a cut.';
}

interface Props {
  page: ScannedPage;
  onRetake(): void;
  onDone(cuts: Cut[]): unknown;
}

export function CutEditor({ page, onRetake, onDone }: Props): ReactNode {
  const [state, dispatch] = useReducer(cutsReducer, page.cuts, initialCuts);
  const finish = useFinishCuts(page);
  const markSaved = useLeaveGuard(state.previous !== null);

  async function keep(): Promise<void> {
    const { cuts } = state.cuts.length > 0 ? state : cutsReducer(state, { type: 'whole' });
    const finished = await finish.mutateAsync(cuts);
    markSaved();
    await onDone(finished);
  }

  const footer = (
    <>
      <Button variant="secondary" label="Retake" disabled={finish.isPending} onPress={onRetake} />
      <Button
        grow
        needsNetwork
        icon="check"
        busy={finish.isPending}
        label={state.cuts.length > 0 ? `Use ${countOf(state.cuts.length, 'cut')}` : 'Use the whole photo'}
        onPress={() => keep().catch(announceError)}
      />
    </>
  );
  const undo = (
    <IconButton
      icon="undo"
      repeatable
      label="Undo"
      disabled={!state.previous}
      onPress={() => dispatch({ type: 'undo' })}
    />
  );
  return (
    <Screen editor title="Check the cuts" actions={undo} footer={footer}>
      <PageCanvas page={page} state={state} dispatch={dispatch} />
      <Column gap="sm" style={styles.controls}>
        <Text size="small" color="muted" centered aria-live="polite">
          {hintFor(state)}
        </Text>
        {state.cuts.length > 0 && (
          <CutStrip page={page} state={state} onSelect={(index) => dispatch({ type: 'select', index })} />
        )}
        <CutTools state={state} dispatch={dispatch} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingVertical: space.sm } });
