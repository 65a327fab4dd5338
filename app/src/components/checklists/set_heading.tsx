import {
  isComplete,
  progressText,
  type Checklist,
  type SetSummary,
} from '@vitrine/domain/checklists/checklists';
import { formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Tappable } from '@/components/ui/controls/tappable';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useShareChecklist } from '@/hooks/checklists/use_share_checklist';
import { useNavigate } from '@/hooks/use_navigate';
import { TOUCH_TARGET } from '@/theme/theme';
import { StyleSheet } from 'react-native';
import { Celebration } from './celebration';
import { Notice } from './notice';
import { ShareProgress } from './share_progress';
import { UpdateNotice } from './update_notice';

interface ProgressProps {
  list: Checklist;
  withVariants: boolean;
  onVariants(shown: boolean): void;
}

export function SetProgress({ list, withVariants, onVariants }: ProgressProps): ReactNode {
  const { owned, total } = withVariants ? list.withVariants : list;
  return (
    <Column gap="none">
      <Row wrap spread style={styles.line}>
        <Text size="title" weight="bold">
          {progressText(list)}
        </Text>
        {list.withVariants.total > list.total && (
          <Tappable
            label={null}
            role="switch"
            aria-checked={withVariants}
            onPress={() => onVariants(!withVariants)}
          >
            <Row gap="xs" style={styles.line}>
              <Text size="small" color={withVariants ? 'text' : 'muted'}>
                With variants: {progressText(list.withVariants)}
              </Text>
              <Icon
                name={withVariants ? 'toggle-switch' : 'toggle-switch-off-outline'}
                size={32}
                color={withVariants ? 'text' : 'muted'}
              />
            </Row>
          </Tappable>
        )}
      </Row>
      <ProgressBar label={`${list.name}: ${progressText({ owned, total })}`} done={owned / (total || 1)} />
    </Column>
  );
}

export interface OwnSetProps {
  list: Checklist;
  summary?: SetSummary;
  variants: boolean;
}

/** What there is to tell the collector about their own set. */
export function SetNews({ list, summary, variants }: OwnSetProps): ReactNode {
  const navigation = useNavigate();
  const share = useShareChecklist(list);
  const unshared = list.maker?.id === useMe().id && !list.shared;
  const { forSale = 0, missing = 0 } = summary ?? {};
  return (
    <>
      {isComplete(list) && (
        <Celebration list={list}>
          <ShareProgress list={list} asButton />
        </Celebration>
      )}
      {list.updateWaiting && <UpdateNotice id={list.id} />}
      {forSale > 0 ? (
        <Notice
          icon="storefront-outline"
          lead={`${formatCount(forSale)} of your ${formatCount(missing)} missing`}
          rest={forSale === 1 ? 'is for sale' : 'are for sale'}
          onPress={() => navigation.navigate('SetSellers', { id: list.id, variants: `${variants}` })}
        />
      ) : (
        unshared &&
        !isComplete(list) && (
          <Notice icon="lock" lead="Only you have this checklist." rest="Share it" onPress={share} />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TOUCH_TARGET, alignContent: 'center' } });
