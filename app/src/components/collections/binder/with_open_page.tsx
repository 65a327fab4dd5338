import { askedPage } from '@vitrine/domain/collections/pocket_rules';
import { startTransition, useState, type ReactNode, type SetStateAction } from 'react';
import { OpenPage } from '@/hooks/collections/binder/open_page';

interface Props {
  /** A new link opens the binder at its page. */
  link: { page?: string };
  pageCount: number;
  children: ReactNode;
}

/** The page is kept apart from the link and the screen, so that a turn draws only the binder, and that in slices. */
export function WithOpenPage({ link, pageCount, children }: Props): ReactNode {
  const [turned, setTurned] = useState({ link, page: link.page });
  const pageOf = (last: typeof turned): number =>
    askedPage(last.link === link ? last.page : link.page, pageCount);
  const onTurn = (to: SetStateAction<number>): void =>
    startTransition(() =>
      setTurned((last) => ({ link, page: String(typeof to === 'number' ? to : to(pageOf(last))) })),
    );
  return <OpenPage value={{ page: pageOf(turned), onTurn }}>{children}</OpenPage>;
}
