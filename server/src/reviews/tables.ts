import type { Generated } from 'kysely';

interface ReviewTable {
  id: Generated<string>;
  position: Generated<number>;
  orderId: string;
  bakerId: string;
  buyerId: string;
  stars: number;
  text: string;
  photoIds: Generated<string[]>;
  reply: string | null;
  repliedAt: Date | null;
  /** A hidden review counts for nothing in the rating. */
  hiddenAt: Date | null;
  createdAt: Date;
}

declare module '../platform/database' {
  interface Tables {
    reviews: ReviewTable;
  }
}
