import type { ReactElement, ReactNode, SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/layout/layout';
import { Pager } from '@/components/ui/layout/pager';
import { SchemeContext } from '@/theme/use_theme';
import { openPages, turnedBy } from '@/utils/binder_geometry';
import { BinderPage, type PageProps } from './binder_page';

export interface Turning {
  page: number;
  pageCount: number;
  onTurn(to: SetStateAction<number>): void;
}

interface Props extends PageProps, Turning {
  /** Of the strip that the pages slide along. */
  width: number;
}

/** The open page or spread. It is dark in both themes. */
export function Binder({ width, page, pageCount, onTurn, ...pageProps }: Props): ReactNode {
  const { geometry, picked } = pageProps;
  const [first] = openPages(geometry, page);
  const spread = (from: number): ReactElement => (
    <Row key={from} gap="none" style={styles.spread}>
      {openPages(geometry, from).map((number) => (
        <BinderPage key={number} page={number} {...pageProps} />
      ))}
    </Row>
  );
  return (
    <SchemeContext value="dark">
      <Pager
        width={width}
        swipeable={picked === undefined}
        previous={first > 1 ? spread(first - geometry.pages) : undefined}
        current={spread(first)}
        next={first + geometry.pages <= pageCount ? spread(first + geometry.pages) : undefined}
        onStep={(by) => onTurn(turnedBy(by, geometry, pageCount))}
      />
    </SchemeContext>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'center' } });
