import type { ReactElement } from 'react';

export interface SlideProps {
  /** Photo ids, with null for the drawing. */
  items: (string | null)[];
  renderItem(item: string | null): ReactElement;
  index: number;
  onIndexChange(index: number): void;
}
