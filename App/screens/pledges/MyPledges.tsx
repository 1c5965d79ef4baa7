import type { ListPageHead } from '@/components/ui/ListPage';
import { Page } from '@/components/ui/Page';

export function MyPledges({ header, ...head }: ListPageHead) {
  return <Page {...head}>{header}</Page>;
}
